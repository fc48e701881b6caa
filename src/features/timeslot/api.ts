import type { TagDescription } from '@reduxjs/toolkit/query';

import { persistEndpoint, type TagType } from '@/shared/api';
import { api, type TimeslotDetail } from '@/shared/api/generated';
import type { AppDispatch } from '@/state';

const PERSISTED_TIMESLOT_COUNT = 40;

type TimeslotArgs = { timeslotId: string };
type Tags = TagDescription<TagType>[];

/** The cached data that a change to the viewer's booking outdates. */
export function getBookingTags(timeslotId: string): Tags {
  return [{ type: 'Timeslot', id: timeslotId }, 'TimeslotList', 'VenuePins', 'Payment', 'Chat'];
}

/** Shows the detail that a mutation returns without waiting for the refetch. */
async function cacheReturnedTimeslot(
  { timeslotId }: TimeslotArgs,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: TimeslotDetail }> },
): Promise<void> {
  // The caller of the mutation reports its error.
  const result = await queryFulfilled.catch(() => null);
  if (result === null) return;
  dispatch(
    api.util.upsertQueryEntries([
      { endpointName: 'getTimeslot', arg: { timeslotId }, value: result.data },
    ]),
  );
}

const interestMutation = {
  onQueryStarted: cacheReturnedTimeslot,
  invalidatesTags: (_result: unknown, _error: unknown, { timeslotId }: TimeslotArgs): Tags => [
    { type: 'Timeslot', id: timeslotId },
    'TimeslotList',
  ],
};

const bookingMutation = {
  invalidatesTags: (_result: unknown, _error: unknown, { timeslotId }: TimeslotArgs) =>
    getBookingTags(timeslotId),
};

export const {
  useGetTimeslotQuery,
  useLazyGetTimeslotQuery,
  useJoinTimeslotMutation,
  useLeaveTimeslotMutation,
  useStartCheckoutMutation,
  useAddInterestMutation,
  useRemoveInterestMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getTimeslot: {
      providesTags: (_result, _error, { timeslotId }) => [{ type: 'Timeslot', id: timeslotId }],
    },
    joinTimeslot: { ...bookingMutation, onQueryStarted: cacheReturnedTimeslot },
    leaveTimeslot: { ...bookingMutation, onQueryStarted: cacheReturnedTimeslot },
    startCheckout: bookingMutation,
    addInterest: interestMutation,
    removeInterest: interestMutation,
  },
});

persistEndpoint(api.endpoints.getTimeslot, PERSISTED_TIMESLOT_COUNT);
