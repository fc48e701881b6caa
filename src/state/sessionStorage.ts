import type { SecureStorageAdapter } from '@/adapters';

import type { Session } from './sessionSlice';

const SESSION_KEY = 'floodlit.session';

export async function loadSession(storage: SecureStorageAdapter): Promise<Session | null> {
  const storedSession = await storage.getItem(SESSION_KEY);
  return storedSession === null ? null : (JSON.parse(storedSession) as Session);
}

export function saveSession(storage: SecureStorageAdapter, session: Session | null): Promise<void> {
  return session === null
    ? storage.removeItem(SESSION_KEY)
    : storage.setItem(SESSION_KEY, JSON.stringify(session));
}
