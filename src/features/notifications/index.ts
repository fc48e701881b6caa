import type { Feature } from '@/shared/navigation';

import { PushBackground } from './components/PushBackground';
import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export { NotificationBell } from './components/NotificationBell';

export type NotificationsRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsFeature: Feature = {
  screens: {
    Inbox: { component: InboxScreen, path: 'inbox' },
    NotificationSettings: { component: NotificationSettingsScreen, path: 'inbox/settings' },
  },
  Background: PushBackground,
};
