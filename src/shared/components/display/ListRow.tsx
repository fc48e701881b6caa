import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-1.5';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? 'errorText' : 'lime'} />)}
      <View className="flex-1">
        <Text weight="semibold" color={isDestructive ? 'errorText' : 'primary'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="small" color="secondary" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-70 ${isDisabled ? 'opacity-60' : ''}`}
    >
      {content}
    </Pressable>
  );
}
