import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from './Avatar';
import { PositionBadge, type PlayerPosition } from './PositionBadge';
import { SkillBars } from './SkillBars';
import { Text } from './Text';

type PlayerRowProps = {
  name: string;
  photoUrl?: string | null;
  position?: PlayerPosition | null;
  skill?: number | null;
  subtitle?: string;
  /** Shown after the name, such as a badge or `+1`. */
  accessory?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
};

const ROW_CLASSES = 'min-h-control flex-row items-center gap-3 py-1';

export function PlayerRow({
  name,
  photoUrl,
  position,
  skill,
  subtitle,
  accessory,
  leading,
  trailing,
  onPress,
  isChecked,
}: PlayerRowProps) {
  const content = (
    <>
      {leading}
      <Avatar name={name} photoUrl={photoUrl} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="medium" numberOfLines={2} className="max-w-full">
            {name}
          </Text>
          {accessory}
        </View>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {position ? <PositionBadge position={position} /> : null}
      {skill ? <SkillBars skill={skill} /> : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}
