import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState, type ReactElement } from 'react';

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

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with maps and dragging.
  fullScreenGestureEnabled: false,
};

/**
 * A link or a notification for another game replaces the params of an open screen of the same name.
 * The key discards that screen's state, such as a chat draft or the previous game's data.
 */
function renderKeyedScreen(screen: { route: { params?: object }; children: ReactElement }) {
  return <Fragment key={JSON.stringify(screen.route.params)}>{screen.children}</Fragment>;
}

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
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {access === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {STACK_SCREENS.filter((screen) => screen.access === access).map(
            ({ name, component, isModal }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                layout={renderKeyedScreen}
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
