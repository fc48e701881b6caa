import { api } from '@/shared/api/generated';

export const { useGetChallengeQuery, useListLiveChallengesQuery } = api.enhanceEndpoints({
  endpoints: {
    getChallenge: { providesTags: ['Challenge'] },
    listLiveChallenges: { providesTags: ['Challenge'] },
  },
});
