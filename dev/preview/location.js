async function getPermissionState() {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

export const location = {
  hasPermission: async () => (await getPermissionState()) === 'granted',
  // A browser prompts when the position is first read.
  requestPermission: async () => (await getPermissionState()) !== 'denied',

  getPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
      );
    }),
};
