import type { Feature } from '@/shared/navigation';

import { PayoutAccountScreen } from './screens/PayoutAccountScreen';

export { PayoutAccountRow } from './components/PayoutAccountRow';
export { PayoutsTab } from './components/PayoutsTab';

export type PayoutsRoutes = {
  PayoutAccount: undefined;
};

export const payoutsFeature: Feature = {
  screens: { PayoutAccount: { component: PayoutAccountScreen, path: 'payout-account' } },
};
