import type { Feature } from '@/shared/navigation';

import { PlayerProfileScreen } from './screens/PlayerProfileScreen';

export { PlayerRecord } from './components/PlayerRecord';

export type PlayersRoutes = {
  PlayerProfile: { userId: string };
};

export const playersFeature: Feature = {
  screens: { PlayerProfile: { component: PlayerProfileScreen, path: 'players/:userId' } },
};
