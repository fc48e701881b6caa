import type { Feature } from '@/shared/navigation';

import { CheckoutScreen } from './screens/CheckoutScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';

export type CheckoutRoutes = {
  Checkout: { timeslotId: string };
  Payments: undefined;
};

export const checkoutFeature: Feature = {
  screens: {
    Checkout: { component: CheckoutScreen, path: 'checkout/:timeslotId', isModal: true },
    Payments: { component: PaymentsScreen, path: 'payments' },
  },
};
