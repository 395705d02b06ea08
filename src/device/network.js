import NetInfo from '@react-native-community/netinfo';

// The app probes its own server, so NetInfo's probe of a third-party address is switched off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Reports false only when the phone has no network; an unknown state counts as connected.
   *
   * @param {(isConnected: boolean) => void} listener
   * @returns {() => void} Unsubscribes
   */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
