import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../display/Icon';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps } from './Field';

const MULTILINE_PROPS = {
  style: { minHeight: 96, textAlignVertical: 'top' },
  // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
  scrollEnabled: false,
} as const;

export type TextFieldProps = FieldProps & BareInputProps & { icon?: IconName };

/** With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  detail,
  hint,
  error,
  className,
  icon,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClass = isFocused ? 'border-lime' : 'border-control';

  return (
    <Field label={label} detail={detail} hint={hint} error={error} className={className}>
      <View
        className={`min-h-control flex-row items-center gap-2.5 rounded-control border bg-control pl-3 ${secureTextEntry ? 'pr-0' : 'pr-3'} ${error ? 'border-errorText' : validBorderClass}`}
      >
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <BareInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(inputProps.multiline && MULTILINE_PROPS)}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="secondary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
