import type { LocationAdapter, PermissionStatus } from '@/adapters';

const TIMEOUT_MS = 3_000;

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function readPosition(): ReturnType<LocationAdapter['getCurrentPosition']> {
  return new Promise((resolve) => {
    // The browser's own timeout does not run while its prompt is open.
    setTimeout(() => resolve(null), TIMEOUT_MS);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    );
  });
}

export const location: LocationAdapter = {
  getPermissionStatus,
  async requestPermission() {
    await readPosition();
    return (await getPermissionStatus()) === 'granted' ? 'granted' : 'denied';
  },
  getCurrentPosition: async () =>
    (await getPermissionStatus()) === 'granted' ? readPosition() : null,
};
