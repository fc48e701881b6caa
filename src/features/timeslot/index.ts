import type { Feature } from '@/shared/navigation';

import { TimeslotDetailScreen } from './screens/TimeslotDetailScreen';

export {
  getBookingTags,
  useJoinTimeslotMutation,
  useLazyGetTimeslotQuery,
  useStartCheckoutMutation,
} from './api';
export { HoldCountdown } from './components/HoldCountdown';

export type TimeslotRoutes = {
  TimeslotDetail: { timeslotId: string };
};

export const timeslotFeature: Feature = {
  screens: { TimeslotDetail: { component: TimeslotDetailScreen, path: 'games/:timeslotId' } },
};
