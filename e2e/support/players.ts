import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';
import type { GetMeApiResponse } from '../../src/shared/api/generated';
import { type ApiClient, createApiClient, sendRequest } from './apiClient';

type User = GetMeApiResponse;
type Credentials = { email: string; password: string };
type Session = { token: string; user: User };

export type Player = Credentials & Session & { id: string; api: ApiClient };

export function createCredentials(): Credentials {
  return { email: `player-${randomUUID()}@example.com`, password: 'e2e-password' };
}

async function openSession(action: 'register' | 'login', data: Credentials): Promise<Player> {
  const session = await sendRequest<Session>('post', `/api/v1/auth/${action}`, { data });
  return { ...data, ...session, id: session.user.id, api: createApiClient(session.token) };
}

/** Register an account that has not been through profile setup. */
export function createAccount(): Promise<Player> {
  return openSession('register', createCredentials());
}

/** Register an account with a complete profile. `profile` holds fields of `PATCH /me`. */
export async function createPlayer(profile: Record<string, unknown> = {}): Promise<Player> {
  const player = await createAccount();
  const data = { displayName: 'Sam Rivera', position: 'MID', skill: 3, ...profile };
  const user = await sendRequest<User>('patch', '/api/v1/me', { token: player.token, data });
  return { ...player, user };
}

/** Sign in to the API as a seeded account. Tests share these accounts, so do not edit them. */
export function getSeededPlayer(role: keyof typeof logins): Promise<Player> {
  return openSession('login', logins[role]);
}
