import type { Feature } from '@/shared/navigation';

import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';

export { SubmitFooter } from './components/SubmitFooter';
export { useSignOut } from './hooks/useSignOut';

export type AuthRoutes = {
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;
  VerifyEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
};

export const authFeature: Feature = {
  screens: {
    SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
    ResetPassword: { component: ResetPasswordScreen, path: 'reset-password', access: 'signedOut' },
    VerifyEmail: { component: VerifyEmailScreen, path: 'account/verify-email' },
    ChangeEmail: { component: ChangeEmailScreen, path: 'account/email' },
    ChangePassword: { component: ChangePasswordScreen, path: 'account/password' },
  },
};
