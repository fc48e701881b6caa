import type { Feature } from '@/shared/navigation';

import { ChallengeSetupScreen } from './screens/ChallengeSetupScreen';
import { ChallengeTeamsScreen } from './screens/ChallengeTeamsScreen';
import { LiveTrackerScreen } from './screens/LiveTrackerScreen';
import { ChallengeSync } from './sync';

export { ChallengeEntryCard } from './components/ChallengeEntryCard';
export { LiveChallengeCard } from './components/LiveChallengeCard';
export { useLiveChallengeIds } from './sync';

export type ChallengeRoutes = {
  ChallengeSetup: { timeslotId: string };
  ChallengeTeams: { timeslotId: string };
  LiveTracker: { timeslotId: string };
};

export const challengeFeature: Feature = {
  screens: {
    ChallengeSetup: { component: ChallengeSetupScreen, path: 'games/:timeslotId/challenge/setup' },
    ChallengeTeams: { component: ChallengeTeamsScreen, path: 'games/:timeslotId/challenge/teams' },
    LiveTracker: { component: LiveTrackerScreen, path: 'games/:timeslotId/challenge' },
  },
  Background: ChallengeSync,
};
