import { isAxiosError } from 'axios';
import { useEffect } from 'react';

import { useAdapters, type SecureStorageAdapter } from '@/adapters';
import { httpClient } from '@/shared/api/httpClient';
import { signedOut, useAppDispatch, useIsOnline, useSession } from '@/state';

const UNREVOKED_TOKEN_KEY = 'floodlit.unrevokedToken';
const RETRY_INTERVAL_MS = 10_000;

/** Signs out at once, offline too. The token is kept until the server has revoked it. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const session = useSession();
  const { secureStorage, crashReporter } = useAdapters();
  return async () => {
    if (session === null) return;
    await secureStorage
      .setItem(UNREVOKED_TOKEN_KEY, session.token)
      .catch(crashReporter.recordError);
    dispatch(signedOut());
  };
}

async function revokeStoredToken(secureStorage: SecureStorageAdapter): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (token === null) return;
  await httpClient.post('/api/v1/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status < 300 || status === 401,
  });
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Revokes the signed-out session, and with it its push token, when there is a connection. */
export function useSessionRevocation(): void {
  const isOnline = useIsOnline();
  const { secureStorage, crashReporter } = useAdapters();
  useEffect(() => {
    if (!isOnline) return;
    const revokeToken = () =>
      revokeStoredToken(secureStorage).catch((error: Error) => {
        if (!isAxiosError(error)) crashReporter.recordError(error);
      });
    void revokeToken();
    const intervalId = setInterval(revokeToken, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, secureStorage, crashReporter]);
}
