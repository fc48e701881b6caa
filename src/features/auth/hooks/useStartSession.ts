import { api, type AuthSession } from '@/shared/api/generated';
import { signedIn, useAppDispatch } from '@/state';

export function useStartSession(): (session: AuthSession) => void {
  const dispatch = useAppDispatch();
  return (session) => {
    dispatch(signedIn(session));
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getMe', arg: undefined, value: session.user }]),
    );
  };
}
