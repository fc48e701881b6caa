import type { PermissionStatus, PushAdapter, PushData } from '@/adapters';

const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
const LAUNCH_TAP_KEY = 'preview.pushLaunchTap';

function addWindowListener(eventName: string, listener: (data: PushData) => void): () => void {
  const handleEvent = (event: Event) => listener((event as CustomEvent<PushData>).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

function readPermissionStatus(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;
}

/** e2e/support/push.ts drives this stand-in through localStorage and window events. */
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
    return addWindowListener('preview:pushTap', listener);
  },
  addReceiveListener: (listener) => addWindowListener('preview:pushReceive', listener),
};
