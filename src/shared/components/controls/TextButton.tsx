import { Pressable } from 'react-native';

import type { ColorName } from '@/shared/theme';

import { Text } from '../display/Text';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
};

/** A link-colored action, such as "Reset". Negative margins keep its touch target out of the layout. */
export function TextButton({
  label,
  onPress,
  color = 'link',
  isDisabled = false,
  className = '',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`-mx-2 -my-2.5 min-h-touch justify-center px-2 active:opacity-70 ${className}`}
    >
      <Text variant="small" weight="medium" color={isDisabled ? 'secondary' : color}>
        {label}
      </Text>
    </Pressable>
  );
}
