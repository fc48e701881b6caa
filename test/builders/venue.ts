import type { VenueDetail, VenuePin } from '@/shared/api/generated';

const HAGGERSTON_PARK = {
  id: 'venue-1',
  name: 'Haggerston Park',
  lat: 51.533,
  lng: -0.067,
  status: 'approved',
  surface: 'artificial',
  lit: true,
  thumbnailUrl: null,
} as const;

export function buildVenuePin(overrides: Partial<VenuePin> = {}): VenuePin {
  return { ...HAGGERSTON_PARK, nextGameStart: null, nextGameSpotsLeft: null, ...overrides };
}

export function buildVenueDetail({
  viewer,
  ...overrides
}: Partial<Omit<VenueDetail, 'viewer'>> & {
  viewer?: Partial<VenueDetail['viewer']>;
} = {}): VenueDetail {
  return {
    ...HAGGERSTON_PARK,
    paid: false,
    cityName: 'London',
    timeZone: 'Europe/London',
    currency: 'GBP',
    currencyDecimals: 2,
    isImported: false,
    credit: null,
    rejectionReason: null,
    shareUrl: 'https://floodlit.example/venues/venue-1',
    photos: [],
    viewer: {
      isManager: false,
      isFollowing: false,
      hasOpenClaim: false,
      canCreateTimeslot: true,
      canEditPhotos: false,
      canModerate: false,
      ...viewer,
    },
    ...overrides,
  };
}
