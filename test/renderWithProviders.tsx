import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { setupListeners } from '@reduxjs/toolkit/query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { AdaptersContext, type Adapters } from '@/adapters';
import { baseApi } from '@/shared/api';
import { FlashMessageHost } from '@/shared/components';
import { createStore, type AppStore, type Session } from '@/state';

import { createFakeAdapters } from './fakeAdapters';

export const TEST_SESSION: Session = {
  token: 'test-token',
  userId: 'viewer-id',
  isProfileComplete: true,
};

const Stack = createNativeStackNavigator();
const stores: AppStore[] = [];

afterEach(() => {
  // Resetting cancels the cache's expiry timers, which would keep Jest running.
  for (const store of stores.splice(0)) store.dispatch(baseApi.util.resetApiState());
});

export function createTestStore(session: Session | null = TEST_SESSION): AppStore {
  const store = createStore(session);
  stores.push(store);
  return store;
}

function dispatchConnectivity(store: AppStore, isOnline: boolean): void {
  setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) => {
    dispatch(isOnline ? onOnline() : onOffline());
    return () => undefined;
  });
}

export interface RenderOptions {
  /** The route's params. */
  params?: object;
  session?: Session | null;
  isOnline?: boolean;
  adapters?: Adapters;
  store?: AppStore;
}

/** Renders an element, or a screen component, as the top screen of a stack. */
export function renderWithProviders(
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen has its own route props
  ui: ReactElement | ComponentType<any>,
  {
    params,
    session,
    isOnline = true,
    adapters = createFakeAdapters(),
    store = createTestStore(session),
  }: RenderOptions = {},
) {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  /** Called with the name and params of each other route that the screen opens. */
  const navigate = jest.fn();
  dispatchConnectivity(store, isOnline);

  const renderResult = render(
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
          onUnhandledAction={({ payload }) => {
            const route = payload as { name?: string; params?: object } | undefined;
            navigate(route?.name, route?.params);
          }}
        >
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => <View />}</Stack.Screen>
              <Stack.Screen name="Tested" component={typeof ui === 'function' ? ui : () => ui} />
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </NavigationContainer>
        <FlashMessageHost />
      </Provider>
    </AdaptersContext>,
  );

  return {
    ...renderResult,
    store,
    navigate,
    adapters: jest.mocked(adapters),
    hasGoneBack: () => navigationRef.getCurrentRoute()?.name === 'Previous',
    setIsOnline: (nextIsOnline: boolean) => act(() => dispatchConnectivity(store, nextIsOnline)),
  };
}
