import type { FieldValues } from 'react-hook-form';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(fieldProps: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: CredentialFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.password')}
      placeholder={t(isNew ? 'fields.newPasswordPlaceholder' : 'fields.passwordPlaceholder')}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}

export function CodeField<Values extends FieldValues>(fieldProps: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.code')}
      placeholder={t('fields.codePlaceholder')}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...fieldProps}
    />
  );
}
