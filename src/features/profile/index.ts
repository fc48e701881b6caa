import type { Feature } from '@/shared/navigation';

export type ProfileRoutes = {
  ProfileSetup: undefined;
};

export const profileFeature: Feature = {};
