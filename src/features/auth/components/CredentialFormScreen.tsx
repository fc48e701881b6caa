import type { ComponentProps, ReactNode } from 'react';

import { Header, Screen } from '@/shared/components';

import { FormIntro } from './FormIntro';
import { SubmitFooter } from './SubmitFooter';

type CredentialFormScreenProps = ComponentProps<typeof FormIntro> & {
  form: { isSubmitting: boolean; submitForm: () => Promise<void> };
  submitLabel: string;
  onBack?: () => void;
  /** The fields. */
  children: ReactNode;
};

export function CredentialFormScreen({
  form,
  submitLabel,
  onBack,
  children,
  ...introProps
}: CredentialFormScreenProps) {
  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={
        <SubmitFooter label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormIntro {...introProps} />
      {children}
    </Screen>
  );
}
