import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every route and its params. src/navigation merges the features' route types into it. */
export type RootRoutes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export interface ScreenDefinition<Name extends keyof RootRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep-link path, such as `games/:timeslotId`. Other params come from the query string. */
  path: string;
  /** Converts params that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** The session state in which the screen exists. The default is `signedIn`. */
  access?: 'signedOut' | 'profileSetup' | 'signedIn';
  /** Slides up from the bottom, for a screen with a close button. */
  isModal?: boolean;
}

export interface Feature {
  screens?: { [Name in keyof RootRoutes]?: ScreenDefinition<Name> };
  tabs?: Partial<Record<'Map' | 'Games' | 'MyGames' | 'Profile', ComponentType>>;
  /** Mounted inside the navigation container while a user with a complete profile is signed in. */
  Background?: ComponentType;
}
