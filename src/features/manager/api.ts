import { persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_ENTRY_COUNT = 6;

export const managerApi = api.enhanceEndpoints({
  endpoints: {
    listManagedVenues: { providesTags: ['Venue'] },
    getDashboard: { providesTags: ['ManagerDashboard'] },
    listManagedSeries: { providesTags: ['Series'] },
  },
});

persistEndpoint(managerApi.endpoints.listManagedVenues, 1);
persistEndpoint(managerApi.endpoints.getDashboard, PERSISTED_ENTRY_COUNT);
persistEndpoint(managerApi.endpoints.listManagedSeries, PERSISTED_ENTRY_COUNT);
