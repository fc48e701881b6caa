import type { TimeslotCard, TimeslotPage, ViewerSummary } from '@/shared/api/generated';

const DAY_MILLISECONDS = 86_400_000;

/** Return an instant at `time` UTC on the date that is `dayCount` days from now. */
export function buildInstant(dayCount: number, time = '19:00'): string {
  return `${new Date(Date.now() + dayCount * DAY_MILLISECONDS).toISOString().slice(0, 10)}T${time}:00Z`;
}

export function buildViewerSummary(overrides: Partial<ViewerSummary> = {}): ViewerSummary {
  return {
    state: null,
    isInterested: false,
    isOrganizer: false,
    waitlistPosition: null,
    holdExpiresAt: null,
    isOffer: false,
    ...overrides,
  };
}

export function buildTimeslotCard(overrides: Partial<TimeslotCard> = {}): TimeslotCard {
  return {
    id: 'timeslot-id',
    title: 'Tuesday night 7s',
    kind: 'pickup',
    source: 'native',
    sourceName: null,
    status: 'open',
    start: buildInstant(1),
    end: buildInstant(1, '20:30'),
    venueId: 'venue-id',
    venue: {
      id: 'venue-id',
      name: 'Haggerston Park',
      lat: 51.533,
      lng: -0.067,
      timeZone: 'Europe/London',
      isVerified: false,
      surface: 'artificial',
    },
    capacity: 14,
    goingCount: 12,
    heldCount: 0,
    spotsLeft: 2,
    waitlistCount: 0,
    interestedCount: 9,
    playersNeeded: null,
    priceMinor: 650,
    currency: 'GBP',
    currencyDecimals: 2,
    skillMin: 2,
    skillMax: 4,
    isLinkOnly: false,
    distanceMeters: 1200,
    avatars: [],
    viewer: buildViewerSummary(),
    ...overrides,
  };
}

export function buildTimeslotPage(...items: TimeslotCard[]): TimeslotPage {
  return { items, nextCursor: null };
}
