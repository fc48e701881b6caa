import type { Feature } from '@/shared/navigation';

export type PayoutsRoutes = {
  PayoutAccount: undefined;
};

export const payoutsFeature: Feature = {};
