import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import type { RootRoutes } from '@/shared/navigation';
import { colors } from '@/shared/theme';
import { useSession } from '@/state';

import { FEATURES } from './features';
import { getAccess, STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { useLinking } from './useLinking';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.lime, background: colors.screen },
};

export function RootNavigator() {
  const access = getAccess(useSession());
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const linking = useLinking(access, navigationRef);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {access === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {STACK_SCREENS.filter((screen) => screen.access === access).map(
            ({ name, component, isModal }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                // A native modal would cover sheets and flash messages on iOS.
                options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
              />
            ),
          )}
        </Stack.Navigator>
        {isReady &&
          access === 'signedIn' &&
          FEATURES.map(({ Background }, index) => Background && <Background key={index} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
