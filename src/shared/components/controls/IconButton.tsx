import { Pressable, View } from 'react-native';

import { colors, getTint, type ColorName } from '@/shared/theme';

import { Icon, type IconName } from '../display/Icon';

const BACKGROUND_COLORS = {
  card: colors.card,
  control: colors.control,
  overlay: getTint('screen', 0.65),
  plain: 'transparent',
};

type IconButtonProps = {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `overlay` is for a photo or a map, `control` for a card. */
  variant?: keyof typeof BACKGROUND_COLORS;
  color?: ColorName;
  hasDot?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color = 'primary',
  hasDot = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-touch w-touch items-center justify-center rounded-full active:opacity-70"
      style={{ backgroundColor: BACKGROUND_COLORS[variant] }}
    >
      <Icon name={icon} size={21} color={isDisabled ? 'disabled' : color} />
      {hasDot && (
        <View className="absolute right-2.5 top-2 h-2.5 w-2.5 rounded-full border-2 border-card bg-lime" />
      )}
    </Pressable>
  );
}
