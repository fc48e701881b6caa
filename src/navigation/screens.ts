import type { RootRoutes, ScreenDefinition } from '@/shared/navigation';
import type { Session } from '@/state';

import { FEATURES } from './features';

type AnyScreenDefinition = ScreenDefinition<keyof RootRoutes>;
export type Access = NonNullable<AnyScreenDefinition['access']>;

export const STACK_SCREENS = FEATURES.flatMap((feature) =>
  Object.entries(feature.screens ?? {}),
).map(([name, definition]) => ({
  access: 'signedIn' as Access,
  ...(definition as AnyScreenDefinition),
  name: name as keyof RootRoutes,
}));

export function getAccess(session: Session | null): Access {
  if (session === null) return 'signedOut';
  return session.isProfileComplete ? 'signedIn' : 'profileSetup';
}

export function getRequiredAccess(routeName: string): Access {
  return STACK_SCREENS.find((screen) => screen.name === routeName)?.access ?? 'signedIn';
}
