import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';

import { MAX_NAME_LENGTH } from './venueForm';

/** Bound to the enclosing `FormProvider`. */
export function VenueNameField() {
  const { t } = useTranslation('venues');
  const { control } = useFormContext<{ name: string }>();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
