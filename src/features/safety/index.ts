import type { Feature } from '@/shared/navigation';

export type SafetyRoutes = {
  BlockedPlayers: undefined;
};

export const safetyFeature: Feature = {};
