import type { Feature } from '@/shared/navigation';

import { AddVenueScreen } from './screens/AddVenueScreen';
import { FollowedVenuesScreen } from './screens/FollowedVenuesScreen';
import { VenueDetailScreen } from './screens/VenueDetailScreen';

export { MessageSheet } from './components/MessageSheet';
export { VenueMapSnapshot } from './components/VenueMapSnapshot';
export { VenueRow } from './components/VenueRow';
export { VenueSearch, VenueSearchSheet } from './components/VenueSearchSheet';
export { VenueStatusBadge } from './components/VenueStatusBadge';
export { LocationField } from './form/LocationField';
export { VenueFeatureFields } from './form/VenueFeatureFields';
export { venueNameSchema } from './form/venueForm';
export { VenueNameField } from './form/VenueNameField';

export type VenuesRoutes = {
  VenueDetail: { venueId: string };
  AddVenue: { lat?: number; lng?: number } | undefined;
  FollowedVenues: undefined;
};

export const venuesFeature: Feature = {
  screens: {
    VenueDetail: { component: VenueDetailScreen, path: 'venues/:venueId' },
    AddVenue: {
      component: AddVenueScreen,
      path: 'add-venue',
      parse: { lat: Number, lng: Number },
      isModal: true,
    },
    FollowedVenues: { component: FollowedVenuesScreen, path: 'followed-venues' },
  },
};
