import type { Feature } from '@/shared/navigation';

export type PlayersRoutes = {
  PlayerProfile: { userId: string };
};

export const playersFeature: Feature = {};
