import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CityPickerSheet } from '@/features/map';
import {
  Field,
  FormTextField,
  ListRow,
  SelectField,
  SkillPicker,
  Text,
  type SKILL_LEVELS,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';

import type { ProfileValues } from '../hooks/useProfileForm';
import { PositionPitch } from './PositionPitch';
import { ProfilePhotoButton } from './ProfilePhotoButton';

type ProfileFieldProps = { control: Control<ProfileValues> };

function SkillField({ control }: ProfileFieldProps) {
  const { t } = useTranslation('profile');
  const { formatSkill } = useFormatters();
  const { value, onChange } = useController({ control, name: 'skill' }).field;
  return (
    <Field label={t('form.level')}>
      <SkillPicker min={value} onPress={onChange} />
      <Text variant="small" color="secondary" aria-live="polite">
        <Text variant="small" weight="semibold">
          {formatSkill(value)}.
        </Text>{' '}
        {t(`skillDescription.${value as (typeof SKILL_LEVELS)[number]}`)}
      </Text>
    </Field>
  );
}

function HomeCityField({ control }: ProfileFieldProps) {
  const { t } = useTranslation('profile');
  const { value, onChange } = useController({ control, name: 'homeCity' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function clearCity() {
    onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('form.homeCity')}
        detail={t('form.optional')}
        hint={t('form.homeCityHint')}
        icon="location-outline"
        value={value?.name}
        placeholder={t('form.homeCityPlaceholder')}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      >
        {value && (
          <ListRow
            icon="close"
            title={t('form.removeHomeCity')}
            hasChevron={false}
            onPress={clearCity}
          />
        )}
      </CityPickerSheet>
    </>
  );
}

export function ProfileFields({ control }: ProfileFieldProps) {
  const { t } = useTranslation('profile');
  const { value: position, onChange: setPosition } = useController({
    control,
    name: 'position',
  }).field;
  return (
    <View className="gap-4">
      <View className="flex-row items-start gap-4">
        <ProfilePhotoButton />
        <FormTextField
          control={control}
          name="displayName"
          label={t('form.displayName')}
          placeholder={t('form.displayNamePlaceholder')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          className="flex-1"
        />
      </View>
      <Field label={t('form.position')}>
        <PositionPitch value={position} onChange={setPosition} />
      </Field>
      <SkillField control={control} />
      <HomeCityField control={control} />
    </View>
  );
}
