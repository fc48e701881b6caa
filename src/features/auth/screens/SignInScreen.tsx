import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '@/shared/api';
import {
  useGetServerConfigQuery,
  useRegisterAccountMutation,
  useSignInMutation,
  type Credentials,
} from '@/shared/api/generated';
import {
  Button,
  Card,
  Hero,
  Logo,
  Notice,
  Screen,
  SegmentedControl,
  Text,
  TextButton,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { EmailField, PasswordField } from '../components/CredentialFields';
import { GoogleSignIn } from '../components/GoogleSignIn';
import { LegalLinks } from '../components/LegalLinks';
import { useRequiredFieldsForm } from '../hooks/useRequiredFieldsForm';
import { useSessionRevocation } from '../hooks/useSignOut';
import { useStartSession } from '../hooks/useStartSession';

const MODES = ['signIn', 'createAccount'] as const;

function SignInHero() {
  const { t } = useTranslation('auth');
  return (
    <Hero surface="artificial" height={250}>
      <View className="gap-1 px-2 pb-4">
        <Logo />
        <Text role="heading" variant="hero" className="mt-2">
          Floodlit
        </Text>
        <Text>{t('tagline')}</Text>
      </View>
    </Hero>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const { data: config } = useGetServerConfigQuery();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [signIn, signInResult] = useSignInMutation();
  const [registerAccount] = useRegisterAccountMutation();
  const startSession = useStartSession();
  const form = useRequiredFieldsForm({ email: '', password: '' }, submitCredentials);
  useSessionRevocation();

  async function submitCredentials(credentials: Credentials): Promise<void> {
    const { data, error } = await (mode === 'signIn'
      ? signIn({ credentials })
      : registerAccount({ registration: credentials }));
    if (data) startSession(data);
    else if (hasErrorCode(error, 'invalid_credentials')) {
      form.setError('password', { message: t('errors.invalid_credentials') });
    } else if (!hasErrorCode(error, 'account_suspended')) throw error;
  }

  return (
    <Screen hero={<SignInHero />}>
      <View className="grow gap-3.5 px-2">
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(value) }))}
          value={mode}
          onChange={(nextMode) => {
            form.clearErrors();
            signInResult.reset();
            setMode(nextMode);
          }}
        />
        <Card className="gap-3.5">
          <EmailField
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            isNew={mode === 'createAccount'}
            onSubmitEditing={form.submitForm}
          />
          {mode === 'signIn' && config?.isMailEnabled !== false && (
            <TextButton
              label={t('forgotPassword')}
              className="self-end"
              onPress={() =>
                navigation.navigate('ResetPassword', { email: form.getValues('email') })
              }
            />
          )}
        </Card>
        {hasErrorCode(signInResult.error, 'account_suspended') && (
          <Notice
            tone="error"
            message={
              config?.contactEmail
                ? t('suspendedWithContact', { email: config.contactEmail })
                : t('errors.account_suspended')
            }
          />
        )}
        {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
        <Button
          label={t(mode)}
          isLoading={form.isSubmitting}
          isDisabled={!isOnline}
          onPress={form.submitForm}
        />
        <GoogleSignIn />
        <LegalLinks />
      </View>
    </Screen>
  );
}
