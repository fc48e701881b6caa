import type { Feature } from '@/shared/navigation';

import { VenueDetailScreen } from './screens/VenueDetailScreen';

export { VenueRow } from './components/VenueRow';
export { VenueSearch, VenueSearchSheet } from './components/VenueSearchSheet';
export { VenueStatusBadge } from './components/VenueStatusBadge';

export type VenuesRoutes = {
  VenueDetail: { venueId: string };
  AddVenue: { lat?: number; lng?: number } | undefined;
};

export const venuesFeature: Feature = {
  screens: { VenueDetail: { component: VenueDetailScreen, path: 'venues/:venueId' } },
};
