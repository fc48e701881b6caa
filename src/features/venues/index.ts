import type { Feature } from '@/shared/navigation';

export type VenuesRoutes = {
  VenueDetail: { venueId: string };
  AddVenue: { lat?: number; lng?: number } | undefined;
};

export const venuesFeature: Feature = {};
