import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  Adapters,
  DateTimePickerProps,
  MapMarkerProps,
  MapViewProps,
  WebViewProps,
} from '@/adapters';

/** Move it with `fireEvent(map, 'regionChange', region)`. */
function FakeMapView({
  ref,
  initialRegion,
  onRegionChange,
  accessibilityLabel,
  children,
}: MapViewProps) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => onRegionChange?.(region) }));
  const reportInitialRegion = useEffectEvent(() => onRegionChange?.(initialRegion));
  useEffect(() => reportInitialRegion(), []);
  return <View aria-label={accessibilityLabel}>{children}</View>;
}

function FakeMarker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

/** Pick with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** Finish loading with `fireEvent(screen.getByLabelText(label), 'load')`. */
function FakeWebView(props: WebViewProps) {
  return <View aria-label={props.label} {...props} />;
}

function createSubscriptionMock() {
  return jest.fn(() => () => undefined);
}

/** Every method is a Jest mock. Location is granted, in London; push has not been requested. */
export function createFakeAdapters(): jest.MockedObjectDeep<Adapters> {
  const secureItems = new Map<string, string>();
  const adapters: Adapters = {
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    location: {
      getPermissionStatus: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getCurrentPosition: jest.fn().mockResolvedValue({ lat: 51.5332, lng: -0.0686 }),
    },
    googleSignIn: {
      isAvailable: true,
      requestIdToken: jest.fn().mockResolvedValue('google-id-token'),
    },
    crashReporter: { recordError: jest.fn() },
    push: {
      isAvailable: true,
      getPermissionStatus: jest.fn().mockResolvedValue('undetermined'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getToken: jest.fn().mockResolvedValue(null),
      addTokenListener: createSubscriptionMock(),
      addTapListener: createSubscriptionMock(),
      addReceiveListener: createSubscriptionMock(),
    },
    imagePicker: { pickImages: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    share: { shareText: jest.fn().mockResolvedValue(undefined) },
    linking: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openBrowser: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    calendar: { addEvent: jest.fn().mockResolvedValue('opened') },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playNotification: jest.fn() },
    keepAwake: { acquireWakeLock: createSubscriptionMock() },
    map: { MapView: FakeMapView, Marker: FakeMarker },
    DateTimePicker: FakeDateTimePicker,
    WebView: FakeWebView,
  };
  return jest.mocked(adapters);
}
