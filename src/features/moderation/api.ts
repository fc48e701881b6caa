import { createPagedQuery } from '@/shared/api';
import { api } from '@/shared/api/generated';

// A venue's name, status and existence show on every screen that shows one of its games.
const venueChange = {
  invalidatesTags: [
    'Moderation',
    'Venue',
    'VenuePins',
    'Follow',
    'Timeslot',
    'TimeslotList',
    'ManagerDashboard',
    'Feed',
  ],
} as const;
const queueChange = { invalidatesTags: ['Moderation'] } as const;

export const moderationApi = api.enhanceEndpoints({
  endpoints: {
    getModerationCounts: { providesTags: ['Moderation'] },
    getVenueModeration: { providesTags: ['Moderation'] },
    editVenue: venueChange,
    approveVenue: venueChange,
    rejectVenue: venueChange,
    mergeVenue: venueChange,
    verifyVenue: venueChange,
    unverifyVenue: venueChange,
    addVenueManager: venueChange,
    removeVenueManager: venueChange,
    approveVenueClaim: venueChange,
    rejectVenueClaim: queueChange,
    resolveVenueReport: queueChange,
  },
});

export const usePendingVenuePages = createPagedQuery(api.endpoints.listPendingVenues, {
  providesTags: ['Moderation'],
});
export const useVenueReportPages = createPagedQuery(api.endpoints.listVenueReports, {
  providesTags: ['Moderation'],
});
export const useVenueClaimPages = createPagedQuery(api.endpoints.listVenueClaims, {
  providesTags: ['Moderation'],
});
