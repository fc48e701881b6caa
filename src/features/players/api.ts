import { persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_PLAYER_COUNT = 20;

export const { useGetPlayerQuery } = api.enhanceEndpoints({
  endpoints: { getPlayer: { providesTags: ['Player', 'Block'] } },
});

persistEndpoint(api.endpoints.getPlayer, PERSISTED_PLAYER_COUNT);
