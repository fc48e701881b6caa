import type { Feature } from '@/shared/navigation';

import { MyGamesCache } from './MyGamesCache';
import { GamesScreen } from './screens/GamesScreen';
import { MyGamesScreen } from './screens/MyGamesScreen';

export { useGameSearchPages } from './api';
export { GameRow } from './components/GameRow';
export { GameRowsCard } from './components/GameRowsCard';
export { KindBadge } from './components/KindBadge';
export { useGameTitle } from './useGameTitle';

export const gamesFeature: Feature = {
  tabs: { Games: GamesScreen, MyGames: MyGamesScreen },
  Background: MyGamesCache,
};
