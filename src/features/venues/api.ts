import { persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_VENUE_COUNT = 30;

export const venuesApi = api.enhanceEndpoints({
  endpoints: {
    getVenue: { providesTags: ['Venue'] },
    searchVenues: { providesTags: ['VenuePins'] },
  },
});

persistEndpoint(venuesApi.endpoints.getVenue, PERSISTED_VENUE_COUNT);
