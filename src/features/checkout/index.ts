import type { Feature } from '@/shared/navigation';

export type CheckoutRoutes = {
  Checkout: { timeslotId: string };
  Payments: undefined;
};

export const checkoutFeature: Feature = {};
