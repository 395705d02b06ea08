import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../App';
import { createFakeBackend } from '../dev/fakeBackend';
import { createFakeDevice } from './fakes/fakeDevice';
import { advanceTime } from './userActions';
import { createSession } from '../dev/fakeBackend/account';
import { createSessionStore } from '../src/stores/sessionStore';

/** @typedef {{ backend: ReturnType<typeof createFakeBackend>, device: ReturnType<typeof createFakeDevice>, user?: object }} Fixture */

/** @returns {Fixture} A new install, signed out */
export function createFixture() {
  const backend = createFakeBackend();
  return { backend, device: createFakeDevice(backend) };
}

/** @returns {Promise<Fixture>} An install whose `user` has signed in before */
export async function createSignedInFixture() {
  const { backend, device } = createFixture();
  const session = createSession(backend.state, {
    email: 'traveller@example.com',
    displayName: 'Sample Traveller',
  });
  await createSessionStore(device.storage, device.secureStorage).getState().startSession(session);
  return { backend, device, user: session.user };
}

/**
 * Starts the whole app, with its real navigation and stores, and waits for its first requests.
 *
 * @param {Fixture} [fixture]
 * @param {{ url?: string }} [options] A kinme:// link that launches the app
 */
export async function renderApp(fixture = createFixture(), { url = null } = {}) {
  AppState.currentState = 'active';
  appStateListeners.clear();
  const linking = { ...fixture.device.linking, getInitialURL: () => url };
  render(
    <App dependencies={{ ...fixture.device, linking, apiUrl: 'https://api.kinme.example' }} />,
  );
  await advanceTime();
  return fixture;
}

/** Kills the app and starts it again on the same phone. */
export async function restartApp(fixture, options) {
  screen.unmount();
  await renderApp(fixture, options);
}

export async function setAirplaneMode({ backend, device }, isEnabled) {
  backend.isReachable = !isEnabled;
  act(() => device.network.emitChange(!isEnabled));
  await advanceTime();
}

const appStateListeners = new Set();
AppState.addEventListener = (_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** @param {'active' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}
