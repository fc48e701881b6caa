import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';

type StepperProps = FieldProps & {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
};

export function Stepper({
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  ...fieldProps
}: StepperProps) {
  const { t } = useTranslation();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View className="min-h-control flex-row items-center rounded-control bg-control">
        <IconButton
          variant="plain"
          icon="remove"
          label={t('actions.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        {/* The value overlaps both buttons, and Android ignores pointerEvents on a Text. */}
        <View className="-mx-3 flex-1" style={{ pointerEvents: 'none' }}>
          <Text weight="semibold" isTabular aria-live="polite" className="text-center">
            {formatValue(value)}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon="add"
          color="lime"
          label={t('actions.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}
