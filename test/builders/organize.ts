import type { Booking, Dashboard, SeriesDetail, TimeslotOptions } from '@/shared/api/generated';

/** A London venue at which the viewer may charge for a pickup, at noon on Thursday 10 January 2030. */
export function buildTimeslotOptions(overrides: Partial<TimeslotOptions> = {}): TimeslotOptions {
  return {
    venue: {
      id: 'venue-id',
      name: 'Haggerston Park',
      lat: 51.5332,
      lng: -0.0686,
      status: 'approved',
      surface: 'artificial',
      cityName: 'London',
      thumbnailUrl: null,
    },
    isVenuePaid: false,
    isManager: false,
    timeZone: 'Europe/London',
    localNow: '2030-01-10T12:00:00+00:00',
    currency: 'GBP',
    currencyDecimals: 2,
    priceRefusals: {
      pickup: null,
      tournament: 'price_needs_manager',
      sub_needed: 'subs_always_free',
    },
    ...overrides,
  };
}

export function buildSeriesDetail(overrides: Partial<SeriesDetail> = {}): SeriesDetail {
  return {
    id: 'series-id',
    venueId: 'venue-id',
    venueName: 'Haggerston Park',
    kind: 'pickup',
    title: 'Tuesday night 7s',
    notes: null,
    weekdays: [2],
    localStartTime: '19:00',
    durationMinutes: 90,
    firstDate: '2030-01-15',
    lastDate: null,
    capacity: 10,
    priceMinor: 0,
    currency: 'GBP',
    currencyDecimals: 2,
    skillMin: 1,
    skillMax: 5,
    isLinkOnly: false,
    allowsGuests: false,
    minPlayers: null,
    minPlayersLeadMinutes: null,
    isOrganizerPlaying: false,
    isEnded: false,
    isPaused: false,
    timeslots: [],
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    userId: 'player-id',
    displayName: 'Tom Reyes',
    photoUrl: null,
    position: 'GK',
    skill: 3,
    state: 'going',
    guestCount: 0,
    isOrganizer: false,
    paidMinor: 0,
    canRemove: true,
    ...overrides,
  };
}

/** The empty week of Monday 7 January 2030. */
export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  const days = ['07', '08', '09', '10', '11', '12', '13'];
  return {
    today: '2030-01-10',
    days: days.map((day) => ({ date: `2030-01-${day}`, goingCount: 0, capacity: 0 })),
    goingCount: 0,
    capacity: 0,
    takings: [{ amountMinor: 0, currency: 'GBP', currencyDecimals: 2 }],
    timeslots: [],
    ...overrides,
  };
}
