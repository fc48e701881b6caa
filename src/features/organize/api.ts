import { persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_ENTRY_COUNT = 10;

const gameMutation = {
  invalidatesTags: (_result: unknown, error: unknown) =>
    error
      ? (['Timeslot', 'Series'] as const)
      : (['Timeslot', 'TimeslotList', 'Series', 'ManagerDashboard', 'VenuePins'] as const),
};

export const organizeApi = api.enhanceEndpoints({
  endpoints: {
    getTimeslotOptions: { providesTags: ['Venue', 'PayoutAccount'] },
    getVenueSchedule: { providesTags: ['TimeslotList'] },
    getTimeslotManagement: {
      providesTags: (_result, _error, { timeslotId }) => [{ type: 'Timeslot', id: timeslotId }],
    },
    listBookings: {
      providesTags: (_result, _error, { timeslotId }) => [{ type: 'Timeslot', id: timeslotId }],
    },
    getSeries: { providesTags: ['Series', 'TimeslotList'] },
    createTimeslot: gameMutation,
    updateTimeslot: gameMutation,
    cancelTimeslot: gameMutation,
    removeAttendee: gameMutation,
    createSeries: gameMutation,
    updateSeries: gameMutation,
    cancelSeries: gameMutation,
  },
});

persistEndpoint(organizeApi.endpoints.listBookings, PERSISTED_ENTRY_COUNT);
persistEndpoint(organizeApi.endpoints.getSeries, PERSISTED_ENTRY_COUNT);
