import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/cities`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    getServerConfig: build.query<GetServerConfigApiResponse, GetServerConfigApiArg>({
      query: () => ({ url: `/api/v1/config` }),
    }),
    listMyGames: build.query<ListMyGamesApiResponse, ListMyGamesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/timeslots`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          scope: queryArg.scope,
        },
      }),
    }),
    searchTimeslots: build.query<SearchTimeslotsApiResponse, SearchTimeslotsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          lat: queryArg.lat,
          lng: queryArg.lng,
          radiusKm: queryArg.radiusKm,
          venueId: queryArg.venueId,
          startFrom: queryArg.startFrom,
          startTo: queryArg.startTo,
          kind: queryArg.kind,
          query: queryArg.query,
          hasSpots: queryArg.hasSpots,
          skill: queryArg.skill,
        },
      }),
    }),
    createTimeslot: build.mutation<CreateTimeslotApiResponse, CreateTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots`,
        method: 'POST',
        body: queryArg.timeslotCreation,
      }),
    }),
    getTimeslot: build.query<GetTimeslotApiResponse, GetTimeslotApiArg>({
      query: (queryArg) => ({ url: `/api/v1/timeslots/${queryArg.timeslotId}` }),
    }),
    joinTimeslot: build.mutation<JoinTimeslotApiResponse, JoinTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/attendance`,
        method: 'PUT',
        body: queryArg.bookingRequest,
      }),
    }),
    leaveTimeslot: build.mutation<LeaveTimeslotApiResponse, LeaveTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/attendance`,
        method: 'DELETE',
      }),
    }),
    addInterest: build.mutation<AddInterestApiResponse, AddInterestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/interest`,
        method: 'PUT',
      }),
    }),
    removeInterest: build.mutation<RemoveInterestApiResponse, RemoveInterestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/interest`,
        method: 'DELETE',
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type SearchCitiesApiResponse = /** status 200 OK */ CityList;
export type SearchCitiesApiArg = {
  query: string;
};
export type GetServerConfigApiResponse = /** status 200 OK */ ServerConfig;
export type GetServerConfigApiArg = void;
export type ListMyGamesApiResponse = /** status 200 OK */ TimeslotPage;
export type ListMyGamesApiArg = {
  cursor?: string | null;
  limit?: number;
  scope?: MyGamesScope;
};
export type SearchTimeslotsApiResponse = /** status 200 OK */ TimeslotPage;
export type SearchTimeslotsApiArg = {
  cursor?: string | null;
  limit?: number;
  lat?: number | null;
  lng?: number | null;
  radiusKm?: number;
  venueId?: string | null;
  startFrom?: string | null;
  startTo?: string | null;
  kind?: TimeslotKind[];
  query?: string;
  hasSpots?: boolean;
  skill?: number | null;
};
export type CreateTimeslotApiResponse = /** status 201 Created */ TimeslotDetail;
export type CreateTimeslotApiArg = {
  timeslotCreation: TimeslotCreation;
};
export type GetTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type GetTimeslotApiArg = {
  timeslotId: string;
};
export type JoinTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type JoinTimeslotApiArg = {
  timeslotId: string;
  bookingRequest: BookingRequest;
};
export type LeaveTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type LeaveTimeslotApiArg = {
  timeslotId: string;
};
export type AddInterestApiResponse = /** status 200 OK */ TimeslotDetail;
export type AddInterestApiArg = {
  timeslotId: string;
};
export type RemoveInterestApiResponse = /** status 200 OK */ TimeslotDetail;
export type RemoveInterestApiArg = {
  timeslotId: string;
};
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type CityResult = {
  id: number;
  name: string;
  regionName: string | null;
  countryName: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type CityList = {
  items: CityResult[];
  nextCursor: string | null;
};
export type FieldError = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
};
export type ErrorResponse = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
  fieldErrors: {
    [key: string]: FieldError;
  };
};
export type ServerConfig = {
  isGoogleSignInEnabled: boolean;
  isMailEnabled: boolean;
  isPaymentsEnabled: boolean;
  isPhotosEnabled: boolean;
  isPushEnabled: boolean;
  contactEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
};
export type TimeslotKind = 'pickup' | 'tournament' | 'sub_needed';
export type TimeslotSource = 'native' | 'imported';
export type TimeslotStatus = 'open' | 'full' | 'cancelled' | 'finished';
export type Surface = 'grass' | 'artificial' | 'indoor' | 'futsal' | 'sand';
export type TimeslotVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
  isVerified: boolean;
  surface: Surface | null;
};
export type PlayerAvatar = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
};
export type AttendanceState = 'held' | 'going' | 'waitlisted' | 'left' | 'refunded';
export type ViewerSummary = {
  state: AttendanceState | null;
  isInterested: boolean;
  isOrganizer: boolean;
  /** 1 is the next in line. */
  waitlistPosition: number | null;
  holdExpiresAt: string | null;
  /** The hold was offered from the waitlist. */
  isOffer: boolean;
};
export type TimeslotCard = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  sourceName: string | null;
  status: TimeslotStatus;
  start: string;
  end: string;
  venueId: string;
  venue: TimeslotVenue;
  capacity: number | null;
  goingCount: number;
  heldCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  /** To reach a minimum that is still undecided. */
  playersNeeded: number | null;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
  skillMin: number | null;
  skillMax: number | null;
  isLinkOnly: boolean;
  /** Only in a search around a point. */
  distanceMeters: number | null;
  avatars: PlayerAvatar[];
  viewer: ViewerSummary;
};
export type TimeslotPage = {
  items: TimeslotCard[];
  nextCursor: string | null;
};
export type MyGamesScope = 'upcoming' | 'organizing' | 'past';
export type TimeslotDetailVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
  isVerified: boolean;
  surface: Surface | null;
  paid: boolean | null;
  photoUrl: string | null;
};
export type CancellationReason =
  'organizer' | 'too_few_players' | 'venue_removed' | 'organizer_unavailable' | 'source';
export type Position = 'GK' | 'DEF' | 'MID' | 'FWD' | 'ANY';
export type Guest = {
  id: string;
  name: string;
  position: Position;
  skill: number;
};
export type Attendee = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  isOrganizer: boolean;
  guests: Guest[];
};
export type JoinAction = 'join' | 'pay' | 'waitlist';
export type JoinRefusal =
  | 'timeslot_imported'
  | 'timeslot_cancelled'
  | 'timeslot_started'
  | 'join_not_allowed'
  | 'payments_unavailable';
export type TimeslotViewer = {
  state: AttendanceState | null;
  isInterested: boolean;
  isOrganizer: boolean;
  /** 1 is the next in line. */
  waitlistPosition: number | null;
  holdExpiresAt: string | null;
  /** The hold was offered from the waitlist. */
  isOffer: boolean;
  guests: Guest[];
  /** `pay` goes to checkout, during a hold too. The others put the attendance. */
  joinAction: JoinAction | null;
  joinRefusal: JoinRefusal | null;
  /** 0 when the viewer cannot add or change guests. */
  maxGuestCount: number;
  canLeave: boolean;
  canEdit: boolean;
  /** Also allows removing an attendee. */
  canCancel: boolean;
  /** What the current hold costs. */
  amountDueMinor: number | null;
  /** The current hold's unfinished payment. */
  pendingPaymentId: string | null;
  /** What the viewer paid for their current spots. */
  paidMinor: number;
  /** What leaving now refunds. */
  refundMinor: number;
};
export type TimeslotDetail = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  sourceName: string | null;
  status: TimeslotStatus;
  start: string;
  end: string;
  venueId: string;
  venue: TimeslotDetailVenue;
  capacity: number | null;
  goingCount: number;
  heldCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  /** To reach a minimum that is still undecided. */
  playersNeeded: number | null;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
  skillMin: number | null;
  skillMax: number | null;
  isLinkOnly: boolean;
  notes: string | null;
  externalUrl: string | null;
  organizerId: string | null;
  organizer: PlayerAvatar | null;
  isVenueGame: boolean;
  allowsGuests: boolean;
  minPlayers: number | null;
  minPlayersDeadline: string | null;
  /** The minimum was reached at its deadline. */
  isConfirmed: boolean;
  cancellationReason: CancellationReason | null;
  /** The viewer is refunded for leaving before this time. Null on a free game. */
  refundDeadline: string | null;
  attendees: Attendee[];
  /** The front of the waitlist, in order. */
  waitlist: Attendee[];
  viewer: TimeslotViewer;
  shareUrl: string;
  serverTime: string;
};
export type TimeslotCreation = {
  venueId: string;
  kind?: TimeslotKind;
  start: string;
  end: string;
  capacity: number;
  priceMinor?: number;
  /** Defaults to the venue's. */
  currency?: string | null;
  skillMin?: number;
  skillMax?: number;
  isOrganizerPlaying?: boolean;
  title?: string | null;
  notes?: string | null;
  isLinkOnly?: boolean;
  allowsGuests?: boolean;
};
export type GuestInput = {
  name: string;
  position?: Position;
  skill?: number;
};
export type BookingRequest = {
  /** Omit it to keep the guests of a current booking. */
  guests?: GuestInput[] | null;
};
export type Health = {
  status: 'ok';
};
export const {
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useGetServerConfigQuery,
  useLazyGetServerConfigQuery,
  useListMyGamesQuery,
  useLazyListMyGamesQuery,
  useSearchTimeslotsQuery,
  useLazySearchTimeslotsQuery,
  useCreateTimeslotMutation,
  useGetTimeslotQuery,
  useLazyGetTimeslotQuery,
  useJoinTimeslotMutation,
  useLeaveTimeslotMutation,
  useAddInterestMutation,
  useRemoveInterestMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
} = injectedRtkApi;
