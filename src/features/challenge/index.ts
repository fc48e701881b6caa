import type { Feature } from '@/shared/navigation';

export type ChallengeRoutes = {
  ChallengeSetup: { timeslotId: string };
  LiveTracker: { timeslotId: string };
};

export const challengeFeature: Feature = {};
