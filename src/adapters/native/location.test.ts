import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 51.5, longitude: -0.1 } };

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('uses a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toEqual({ lat: 51.5, lng: -0.1 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('requests a fix when there is no recent one', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toEqual({ lat: 51.5, lng: -0.1 });
});

it('has no position without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toBeNull();
});

it('has no position while location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentPosition()).toBeNull();
});

it('stops waiting for a fix after the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
  jest.useRealTimers();
});
