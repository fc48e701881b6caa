import { createPagedQuery, persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_VENUE_COUNT = 30;

const PHOTO_TAGS = ['Venue', 'VenuePins', 'Moderation'] as const;

export const venuesApi = api.enhanceEndpoints({
  endpoints: {
    getVenue: { providesTags: ['Venue'] },
    searchVenues: { providesTags: ['VenuePins'] },
    listNearbyVenues: { providesTags: ['VenuePins'] },
    createVenue: { invalidatesTags: ['VenuePins', 'Moderation'] },
    addVenuePhotos: { invalidatesTags: PHOTO_TAGS },
    removeVenuePhoto: { invalidatesTags: PHOTO_TAGS },
    moderateVenuePhoto: { invalidatesTags: PHOTO_TAGS },
    reportVenue: { invalidatesTags: ['Moderation'] },
    claimVenue: { invalidatesTags: ['Venue', 'Moderation'] },
    followVenue: { invalidatesTags: ['Venue', 'Follow'] },
    unfollowVenue: { invalidatesTags: ['Venue', 'Follow'] },
  },
});

persistEndpoint(venuesApi.endpoints.getVenue, PERSISTED_VENUE_COUNT);

export const useFollowedVenuePages = createPagedQuery(api.endpoints.listFollowedVenues, {
  providesTags: ['Follow'],
  persistedEntryCount: 1,
});
