import { use, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { IsInsideSheetContext } from '../sheets/SheetContext';

type ChipProps = {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Without it the chip is a plain label. */
  onPress?: () => void;
  /** Defaults to `checkbox` when `isSelected` is given, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
};

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const restingClass = use(IsInsideSheetContext) ? 'bg-control' : 'bg-card';
  const pill = (
    <View
      className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-lime bg-lime' : `border-border ${restingClass}`}`}
    >
      {icon && <Icon name={icon} size={15} color={isSelected ? 'onAccent' : 'primary'} />}
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'onAccent' : 'primary'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="-my-1 max-w-full py-1 active:opacity-70"
    >
      {pill}
    </Pressable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** One line that scrolls sideways and extends over the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter py-1"
    >
      {children}
    </ScrollView>
  );
}
