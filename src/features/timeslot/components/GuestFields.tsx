import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GuestInput } from '@/shared/api/generated';
import {
  Divider,
  Field,
  PositionChips,
  SkillPicker,
  Text,
  TextButton,
  TextField,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';

const MAX_NAME_LENGTH = 40;

export interface GuestFormValues {
  guests: Required<GuestInput>[];
}

interface GuestFieldsProps {
  control: Control<GuestFormValues>;
  index: number;
  onRemove: () => void;
}

export function GuestFields({ control, index, onRemove }: GuestFieldsProps) {
  const { t } = useTranslation('timeslot');
  const { formatSkill } = useFormatters();
  const { field: name, fieldState } = useController({
    control,
    name: `guests.${index}.name`,
    rules: { validate: (value) => value.trim() !== '' || t('guests.nameMissing') },
  });
  const { field: position } = useController({ control, name: `guests.${index}.position` });
  const { field: skill } = useController({ control, name: `guests.${index}.skill` });
  const heading = t('guests.heading', { number: index + 1 });

  return (
    <View role="group" aria-label={heading} className="gap-3 pb-1">
      <Divider />
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <TextButton label={t('guests.remove')} color="errorText" onPress={onRemove} />
      </View>
      <TextField
        label={t('guests.name')}
        value={name.value}
        onChangeText={name.onChange}
        error={fieldState.error?.message}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PositionChips value={position.value} onChange={position.onChange} />
      <Field label={t('guests.skill')} detail={formatSkill(skill.value)}>
        <SkillPicker min={skill.value} onPress={skill.onChange} />
      </Field>
    </View>
  );
}
