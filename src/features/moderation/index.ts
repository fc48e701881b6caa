import type { Feature } from '@/shared/navigation';

export type ModerationRoutes = {
  Moderation: undefined;
};

export const moderationFeature: Feature = {};
