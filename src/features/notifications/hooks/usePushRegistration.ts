import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters';
import { useRegisterPushTokenMutation } from '@/shared/api/generated';
import { useIsOnline } from '@/state';

import { usePushPermission } from './usePushPermission';

/** Asks for permission when it first matters, and keeps the server's copy of the token current. */
export function usePushRegistration(): void {
  const isOnline = useIsOnline();
  const { push } = useAdapters();
  const permission = usePushPermission();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const readPermission = useEffectEvent(permission.readPermission);
  const requestPermission = useEffectEvent(permission.requestPermission);
  const shouldPrompt = permission.isSupported && permission.isPromptDue;
  const canRegister =
    permission.isSupported && permission.permissionStatus === 'granted' && isOnline;

  useEffect(() => {
    void readPermission();
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (shouldPrompt) void requestPermission();
  }, [shouldPrompt]);

  useEffect(() => {
    if (!canRegister) return;
    function registerToken(token: string | null) {
      if (token !== null) void registerPushToken({ pushTokenRegistration: { token } });
    }
    // A failure is repeated at the next launch or reconnection.
    push.getToken().then(registerToken, () => undefined);
    return push.addTokenListener(registerToken);
  }, [canRegister, push, registerPushToken]);
}
