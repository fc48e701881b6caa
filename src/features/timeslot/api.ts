import { persistEndpoint } from '@/shared/api';
import { api, type TimeslotDetail } from '@/shared/api/generated';
import type { AppDispatch } from '@/state';

const PERSISTED_TIMESLOT_COUNT = 40;

/** Shows the detail that a mutation returns without waiting for the refetch. */
async function cacheReturnedTimeslot(
  { timeslotId }: { timeslotId: string },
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

function getTimeslotTags(
  _result: unknown,
  _error: unknown,
  { timeslotId }: { timeslotId: string },
) {
  return [{ type: 'Timeslot', id: timeslotId } as const];
}

const interestMutation = {
  onQueryStarted: cacheReturnedTimeslot,
  invalidatesTags: (...args: Parameters<typeof getTimeslotTags>) =>
    [...getTimeslotTags(...args), 'TimeslotList'] as const,
};

const attendanceMutation = {
  onQueryStarted: cacheReturnedTimeslot,
  invalidatesTags: (...args: Parameters<typeof getTimeslotTags>) =>
    [...getTimeslotTags(...args), 'TimeslotList', 'VenuePins', 'Payment', 'Chat'] as const,
};

export const {
  useGetTimeslotQuery,
  useLazyGetTimeslotQuery,
  useJoinTimeslotMutation,
  useLeaveTimeslotMutation,
  useAddInterestMutation,
  useRemoveInterestMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getTimeslot: { providesTags: getTimeslotTags },
    joinTimeslot: attendanceMutation,
    leaveTimeslot: attendanceMutation,
    addInterest: interestMutation,
    removeInterest: interestMutation,
  },
});

persistEndpoint(api.endpoints.getTimeslot, PERSISTED_TIMESLOT_COUNT);
