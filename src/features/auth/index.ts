import type { Feature } from '@/shared/navigation';

export type AuthRoutes = {
  SignIn: undefined;
};

export const authFeature: Feature = {};
