import { Pressable } from 'react-native';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';

type SelectFieldProps = FieldProps & {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
};

/** Looks like a text field, and opens a picker when pressed. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps) {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={text ? `${fieldProps.label}: ${text}` : fieldProps.label}
        disabled={isDisabled}
        onPress={onPress}
        className={`min-h-control flex-row items-center gap-2.5 rounded-control border bg-control px-3 active:opacity-70 ${fieldProps.error ? 'border-errorText' : 'border-control'}`}
      >
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <Text
          color={value && !isDisabled ? 'primary' : 'secondary'}
          numberOfLines={2}
          className="flex-1"
        >
          {text}
        </Text>
      </Pressable>
    </Field>
  );
}
