import { persistEndpoint } from '@/shared/api';
import { api } from '@/shared/api/generated';

const PERSISTED_AREA_COUNT = 8;

// A pin shows its venue's next game, so a change to any game list also refreshes the pins.
export const mapApi = api.enhanceEndpoints({
  endpoints: { getVenuePins: { providesTags: ['VenuePins', 'TimeslotList'] } },
});

persistEndpoint(mapApi.endpoints.getVenuePins, PERSISTED_AREA_COUNT);
