import type { Feature } from '@/shared/navigation';

import { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
import { SuspendedPlayersScreen } from './screens/SuspendedPlayersScreen';

export { SafetySheet } from './components/SafetySheet';
export { SafetyTab } from './components/SafetyTab';

export type SafetyRoutes = {
  BlockedPlayers: undefined;
  SuspendedPlayers: undefined;
};

export const safetyFeature: Feature = {
  screens: {
    BlockedPlayers: { component: BlockedPlayersScreen, path: 'account/blocked' },
    SuspendedPlayers: { component: SuspendedPlayersScreen, path: 'moderation/suspended' },
  },
};
