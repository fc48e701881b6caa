import type { Attendee, TimeslotDetail } from '@/shared/api/generated';

import { buildViewerSummary } from './games';

export type TimeslotOverrides = Partial<Omit<TimeslotDetail, 'viewer'>> & {
  viewer?: Partial<TimeslotDetail['viewer']>;
};

export function buildAttendee(overrides: Partial<Attendee> = {}): Attendee {
  return {
    userId: `user-${overrides.displayName}`,
    displayName: 'Tom Reyes',
    photoUrl: null,
    position: 'MID',
    skill: 3,
    isOrganizer: false,
    guests: [],
    ...overrides,
  };
}

/** A free, open game that the viewer may join. */
export function buildTimeslotDetail({
  viewer,
  ...overrides
}: TimeslotOverrides = {}): TimeslotDetail {
  return {
    id: 'timeslot-id',
    title: 'Tuesday night 7s',
    kind: 'pickup',
    source: 'native',
    sourceName: null,
    status: 'open',
    start: '2030-01-15T19:00:00+00:00',
    end: '2030-01-15T20:30:00+00:00',
    serverTime: '2030-01-10T12:00:00+00:00',
    venueId: 'venue-id',
    venue: {
      id: 'venue-id',
      name: 'Haggerston Park',
      lat: 51.5332,
      lng: -0.0686,
      timeZone: 'Europe/London',
      isVerified: false,
      surface: 'artificial',
      paid: false,
      photoUrl: null,
    },
    capacity: 10,
    goingCount: 0,
    heldCount: 0,
    spotsLeft: 10,
    waitlistCount: 0,
    interestedCount: 0,
    playersNeeded: null,
    priceMinor: 0,
    currency: 'GBP',
    currencyDecimals: 2,
    skillMin: 1,
    skillMax: 5,
    isLinkOnly: false,
    notes: null,
    externalUrl: null,
    organizerId: 'organizer-id',
    organizer: { userId: 'organizer-id', displayName: 'Maya Okafor', photoUrl: null },
    isVenueGame: false,
    allowsGuests: false,
    minPlayers: null,
    minPlayersDeadline: null,
    isConfirmed: false,
    cancellationReason: null,
    refundDeadline: null,
    attendees: [],
    waitlist: [],
    shareUrl: 'https://floodlit.example/games/timeslot-id',
    ...overrides,
    viewer: {
      ...buildViewerSummary(),
      guests: [],
      joinAction: 'join',
      joinRefusal: null,
      maxGuestCount: 0,
      canLeave: false,
      canManage: false,
      canEdit: false,
      canCancel: false,
      amountDueMinor: null,
      pendingPaymentId: null,
      paidMinor: 0,
      refundMinor: 0,
      ...viewer,
    },
  };
}
