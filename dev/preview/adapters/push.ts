import type { PermissionStatus, PushAdapter, PushData } from '@/adapters';

const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
const LAUNCH_TAP_KEY = 'preview.pushLaunchTap';
const TAP_EVENT_NAME = 'preview:pushTap';

function readPermissionStatus(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;
}

/** e2e/support/push.ts drives this stand-in through localStorage and a window event. */
export const push: PushAdapter = {
  isAvailable: true,
  getPermissionStatus: async () => readPermissionStatus(),
  async requestPermission() {
    if (readPermissionStatus() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermissionStatus();
  },
  async getToken() {
    if (readPermissionStatus() !== 'granted') return null;
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  addTokenListener: () => () => undefined,
  addTapListener(listener) {
    const launchTap = localStorage.getItem(LAUNCH_TAP_KEY);
    localStorage.removeItem(LAUNCH_TAP_KEY);
    if (launchTap !== null) listener(JSON.parse(launchTap));
    const handleTap = (event: Event) => listener((event as CustomEvent<PushData>).detail);
    window.addEventListener(TAP_EVENT_NAME, handleTap);
    return () => window.removeEventListener(TAP_EVENT_NAME, handleTap);
  },
  addReceiveListener: () => () => undefined,
};
