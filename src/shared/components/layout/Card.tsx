import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getTint, type ColorName } from '@/shared/theme';

const PADDING_CLASSES = { regular: 'p-4', compact: 'p-3', rows: 'px-4 py-2', none: '' };

type CardProps = {
  children: ReactNode;
  /** `rows` suits a stack of `ListRow`, `PlayerRow` or `Toggle`. */
  padding?: keyof typeof PADDING_CLASSES;
  outlineColor?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
};

export function Card({
  children,
  padding = 'regular',
  outlineColor,
  onPress,
  accessibilityLabel,
  className = '',
}: CardProps) {
  const cardClasses = `rounded-card bg-card ${PADDING_CLASSES[padding]} ${className}`;
  const outlineStyle = outlineColor && { borderWidth: 1, borderColor: getTint(outlineColor, 0.4) };
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} className={cardClasses} style={outlineStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`${cardClasses} active:opacity-80`}
      style={outlineStyle}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
