import { createPagedQuery, type TagType } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PLAYER_CONTENT_TAGS: TagType[] = ['Chat', 'Player', 'Timeslot', 'TimeslotList'];

export const {
  useBlockPlayerMutation,
  useGetBlockStatusQuery,
  useLiftSuspensionMutation,
  useReportMessageMutation,
  useReportPlayerMutation,
  useResolveSafetyReportMutation,
  useUnblockPlayerMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getBlockStatus: { providesTags: ['Block'] },
    blockPlayer: { invalidatesTags: ['Block', ...PLAYER_CONTENT_TAGS] },
    unblockPlayer: { invalidatesTags: ['Block', ...PLAYER_CONTENT_TAGS] },
    resolveSafetyReport: { invalidatesTags: ['Moderation', ...PLAYER_CONTENT_TAGS] },
    liftSuspension: { invalidatesTags: ['Moderation'] },
  },
});

export const useBlockedPlayerPages = createPagedQuery(api.endpoints.listBlockedPlayers, {
  providesTags: ['Block'],
  persistedEntryCount: 1,
});

export const useSafetyReportPages = createPagedQuery(api.endpoints.listSafetyReports, {
  providesTags: ['Moderation'],
});

export const useSuspendedPlayerPages = createPagedQuery(api.endpoints.listSuspendedPlayers, {
  providesTags: ['Moderation'],
});
