import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n';

import type { PushAdapter } from '../types';
import type { BuildConfig } from './buildConfig';

/** The server sends every message with this channelId. */
const ANDROID_CHANNEL_ID = 'default';

/** Android 13 shows no permission prompt and issues no token before a channel exists. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('navigation:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPush({ eas }: BuildConfig): PushAdapter {
  const projectId = eas?.projectId;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  return {
    isAvailable: projectId !== undefined,
    async getPermissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 reports a permission that was never requested as denied.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },
    async requestPermission() {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    async getToken() {
      if (projectId === undefined) return null;
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      await createAndroidChannel();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },
    addTokenListener(listener) {
      const subscription = Notifications.addPushTokenListener((devicePushToken) => {
        // Without devicePushToken the call would fetch one and trigger this listener again.
        Notifications.getExpoPushTokenAsync({ projectId, devicePushToken }).then(
          ({ data }) => listener(data),
          // Offline: the next launch registers the new token.
          () => undefined,
        );
      });
      return () => subscription.remove();
    },
    addTapListener(listener) {
      function deliverTap(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      return () => subscription.remove();
    },
    addReceiveListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data ?? {}),
      );
      return () => subscription.remove();
    },
  };
}
