import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AdaptersContext, type Adapters } from '@/adapters';
import { ErrorBoundary, RootNavigator } from '@/navigation';
import { FlashMessageHost } from '@/shared/components';
import { colors, fontAssets } from '@/shared/theme';
import { restoreStore, subscribeToConnectivity, type AppStore } from '@/state';

void SplashScreen.preventAutoHideAsync();

function useRestoredStore(adapters: Adapters): AppStore | null {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void restoreStore(adapters).then(setStore);
  }, [adapters]);
  useEffect(() => (store ? subscribeToConnectivity(store.dispatch) : undefined), [store]);
  return store;
}

export function App({ adapters }: { adapters: Adapters }) {
  const store = useRestoredStore(adapters);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (store === null || (!areFontsLoaded && fontError === null)) return null;

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.screen }}
      onLayout={() => SplashScreen.hide()}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <ErrorBoundary onError={adapters.crashReporter.recordError}>
              <RootNavigator />
            </ErrorBoundary>
          </Provider>
        </AdaptersContext>
        <FlashMessageHost />
      </SafeAreaProvider>
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}
