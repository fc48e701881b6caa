import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '@/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
