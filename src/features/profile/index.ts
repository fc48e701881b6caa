import type { Feature } from '@/shared/navigation';

import './api';
import { LanguageSync } from './components/LanguageSync';
import { AccountScreen } from './screens/AccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { LanguageScreen } from './screens/LanguageScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';

export type ProfileRoutes = {
  ProfileSetup: undefined;
  EditProfile: undefined;
  Language: undefined;
  Account: undefined;
};

export const profileFeature: Feature = {
  screens: {
    ProfileSetup: { component: ProfileSetupScreen, path: 'profile/setup', access: 'profileSetup' },
    EditProfile: { component: EditProfileScreen, path: 'profile/edit', isModal: true },
    Language: { component: LanguageScreen, path: 'profile/language' },
    Account: { component: AccountScreen, path: 'account' },
  },
  tabs: { Profile: ProfileScreen },
  Background: LanguageSync,
};
