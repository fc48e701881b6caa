import type { NavigatorScreenParams } from '@react-navigation/native';

import { authFeature, type AuthRoutes } from '@/features/auth';
import { challengeFeature, type ChallengeRoutes } from '@/features/challenge';
import { chatFeature, type ChatRoutes } from '@/features/chat';
import { checkoutFeature, type CheckoutRoutes } from '@/features/checkout';
import { gamesFeature } from '@/features/games';
import { importsFeature, type ImportsRoutes } from '@/features/imports';
import { managerFeature, type ManagerRoutes } from '@/features/manager';
import { mapFeature } from '@/features/map';
import { moderationFeature, type ModerationRoutes } from '@/features/moderation';
import { notificationsFeature, type NotificationsRoutes } from '@/features/notifications';
import { organizeFeature, type OrganizeRoutes } from '@/features/organize';
import { payoutsFeature, type PayoutsRoutes } from '@/features/payouts';
import { playersFeature, type PlayersRoutes } from '@/features/players';
import { profileFeature, type ProfileRoutes } from '@/features/profile';
import { safetyFeature, type SafetyRoutes } from '@/features/safety';
import { timeslotFeature, type TimeslotRoutes } from '@/features/timeslot';
import { venuesFeature, type VenuesRoutes } from '@/features/venues';
import type { Feature } from '@/shared/navigation';

export type TabRoutes = Record<keyof NonNullable<Feature['tabs']>, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AuthRoutes,
        ChallengeRoutes,
        ChatRoutes,
        CheckoutRoutes,
        ImportsRoutes,
        ManagerRoutes,
        ModerationRoutes,
        NotificationsRoutes,
        OrganizeRoutes,
        PayoutsRoutes,
        PlayersRoutes,
        ProfileRoutes,
        SafetyRoutes,
        TimeslotRoutes,
        VenuesRoutes {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

export const FEATURES: Feature[] = [
  authFeature,
  challengeFeature,
  chatFeature,
  checkoutFeature,
  gamesFeature,
  importsFeature,
  managerFeature,
  mapFeature,
  moderationFeature,
  notificationsFeature,
  organizeFeature,
  payoutsFeature,
  playersFeature,
  profileFeature,
  safetyFeature,
  timeslotFeature,
  venuesFeature,
];
