import type { Dispatch } from '@reduxjs/toolkit';

import { persistEndpoint, type TagType } from '@/shared/api';
import { api, type Me } from '@/shared/api/generated';

/** What shows the user's name and photo. */
const PLAYER_TAGS: TagType[] = ['Timeslot', 'TimeslotList', 'Player', 'Chat'];

type MutationLifecycle = {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Me }>;
};

async function cacheReturnedMe(_args: unknown, { dispatch, queryFulfilled }: MutationLifecycle) {
  // The caller of the mutation shows its error.
  const result = await queryFulfilled.catch(() => null);
  if (result === null) return;
  dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'getMe', arg: undefined, value: result.data }]),
  );
}

api.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'] },
    updateMe: {
      onQueryStarted: cacheReturnedMe,
      // The server writes the inbox in the user's language.
      invalidatesTags: (_result, _error, { profileUpdate }) =>
        profileUpdate.displayName ? PLAYER_TAGS : ['Notification'],
    },
    setProfilePhoto: { onQueryStarted: cacheReturnedMe, invalidatesTags: PLAYER_TAGS },
    deleteProfilePhoto: { onQueryStarted: cacheReturnedMe, invalidatesTags: PLAYER_TAGS },
    changeEmail: { onQueryStarted: cacheReturnedMe },
    verifyEmail: { onQueryStarted: cacheReturnedMe, invalidatesTags: ['PayoutAccount'] },
  },
});

persistEndpoint(api.endpoints.getMe, 1);
persistEndpoint(api.endpoints.getServerConfig, 1);
