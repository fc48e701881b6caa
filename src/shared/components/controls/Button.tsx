import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, getTint, type ColorName } from '@/shared/theme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

const VARIANTS = {
  primary: { backgroundColor: colors.lime, color: 'onAccent' },
  secondary: { backgroundColor: colors.control, color: 'primary' },
  light: { backgroundColor: colors.white, color: 'onAccent' },
  danger: { backgroundColor: getTint('error'), color: 'errorText' },
  ghost: { backgroundColor: 'transparent', color: 'secondary' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

const DISABLED_APPEARANCE = { backgroundColor: colors.control, color: 'secondary' } as const;

// Past this, two buttons no longer fit side by side in a footer.
const MAX_FONT_SCALE = 1.35;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);
  const isBusy = isLoading || isPending;
  const { backgroundColor, color } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const isSmall = size === 'small';

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-1.5 active:opacity-70 ${isSmall ? 'min-h-touch px-3' : 'min-h-control px-3.5'} ${className}`}
      style={{ backgroundColor }}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 17 : 19} color={color} />}
      <Text
        variant={isSmall ? 'small' : 'body'}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
