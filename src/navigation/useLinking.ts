import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useRef } from 'react';

import type { RootRoutes } from '@/shared/navigation';

import { getRequiredAccess, STACK_SCREENS, type Access } from './screens';

// The system hands over https links only for the hosts in app.config.ts.
const PREFIXES = ['floodlit://', 'https://*'];

const CONFIG: LinkingOptions<RootRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Map: 'map', Games: 'games', MyGames: 'my-games', Profile: 'profile' } },
    ...Object.fromEntries(STACK_SCREENS.map(({ name, path, parse }) => [name, { path, parse }])),
  },
};

/** Cleared once read, so that Restart after a crash does not open the failing screen again. */
function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** Returns the deep-link options. A link that needs a signed-in user opens once there is one. */
export function useLinking(
  access: Access,
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>,
): LinkingOptions<RootRoutes> {
  const deferredStateRef = useRef<ReturnType<typeof getStateFromPath>>(undefined);

  useEffect(() => {
    if (access !== 'signedIn' || deferredStateRef.current === undefined) return;
    navigationRef.resetRoot(deferredStateRef.current);
    deferredStateRef.current = undefined;
  }, [access, navigationRef]);

  return {
    prefixes: PREFIXES,
    config: CONFIG,
    // The default gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL: consumeLaunchUrl,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const targetRoute = state?.routes.at(-1);
      if (targetRoute === undefined) return undefined;
      const requiredAccess = getRequiredAccess(targetRoute.name);
      if (requiredAccess === access) return state;
      if (requiredAccess === 'signedIn') deferredStateRef.current = state;
      return undefined;
    },
  };
}
