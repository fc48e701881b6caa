import type { Feature } from '@/shared/navigation';

export type NotificationsRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsFeature: Feature = {};
