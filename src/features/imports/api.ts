import { createPagedQuery } from '@/shared/api';
import { api } from '@/shared/api/generated';

export const importsApi = api.enhanceEndpoints({
  endpoints: {
    getFeed: { keepUnusedDataFor: 0 },
    createFeed: { invalidatesTags: ['Feed'] },
    updateFeed: { invalidatesTags: ['Feed'] },
    deleteFeed: { invalidatesTags: ['Feed', 'TimeslotList'] },
    pauseFeed: { invalidatesTags: ['Feed'] },
    resumeFeed: { invalidatesTags: ['Feed'] },
    runFeed: { invalidatesTags: ['Feed'] },
  },
});

export const useFeedPages = createPagedQuery(api.endpoints.listFeeds, { providesTags: ['Feed'] });
