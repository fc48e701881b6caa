import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[1]' })),
  addPushTokenListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const push = createPush({ eas: { projectId: 'project-id' } });

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the project’s Expo token', async () => {
  expect(await push.getToken()).toBe('ExponentPushToken[1]');
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-id' });
});

it('has no token without an EAS project', async () => {
  expect(await createPush({}).getToken()).toBeNull();
});

it('has no token without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.getToken()).toBeNull();
});

it('creates the Android channel before it asks for permission', async () => {
  await push.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reports a denial with canAskAgain=%s as %s', async (canAskAgain, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await push.getPermissionStatus()).toBe(expectedStatus);
});

it('exchanges a changed device token for an Expo token', async () => {
  const listener = jest.fn();
  const devicePushToken = { type: 'ios', data: 'device-token' };
  push.addTokenListener(listener);

  Notifications.addPushTokenListener.mock.calls[0][0](devicePushToken);

  await waitFor(() => expect(listener).toHaveBeenCalledWith('ExponentPushToken[1]'));
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({
    projectId: 'project-id',
    devicePushToken,
  });
});

it('delivers and clears the tap that launched the app', () => {
  const listener = jest.fn();
  const data = { timeslotId: 'timeslot-id' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });

  push.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('shows a banner in the foreground, which on Android needs the sound', async () => {
  createPush({});
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: Platform.OS === 'android',
  });
});
