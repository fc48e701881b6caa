import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { BareInput, type BareInputProps } from './BareInput';

type SearchFieldProps = BareInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  className?: string;
};

export function SearchField({ className = '', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const hasText = inputProps.value !== '';
  return (
    <View
      className={`min-h-control flex-row items-center gap-2.5 rounded-2xl border border-border bg-card pl-3.5 ${hasText ? 'pr-0' : 'pr-3.5'} ${className}`}
    >
      <Icon name="search-outline" size={19} color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={80}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          variant="plain"
          color="secondary"
          icon="close-circle"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
