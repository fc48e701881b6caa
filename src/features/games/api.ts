import { createPagedQuery } from '@/shared/api';
import { api } from '@/shared/api/generated';

export const useGameSearchPages = createPagedQuery(api.endpoints.searchTimeslots, {
  providesTags: ['TimeslotList'],
  persistedEntryCount: 12,
});

export const useMyGamePages = createPagedQuery(api.endpoints.listMyGames, {
  providesTags: ['TimeslotList'],
  persistedEntryCount: 3,
});
