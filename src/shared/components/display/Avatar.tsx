import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getTint, type ColorName } from '@/shared/theme';

import { Text } from './Text';

const TINT_COLORS = ['pink', 'violet', 'success', 'orange', 'cyan'] as const;

function getNameColor(name: string): ColorName {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  return TINT_COLORS[codePointSum % TINT_COLORS.length] ?? 'pink';
}

function getInitials(name: string, maxCount: number): string {
  const words = name.trim().split(/\s+/).slice(0, maxCount);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

type AvatarProps = { name: string; photoUrl?: string | null; size?: number };

/** The photo over tinted initials, which remain if it does not load. */
export function Avatar({ name, photoUrl, size = 36 }: AvatarProps) {
  const color = getNameColor(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getTint(color, 0.2) }}
    >
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.37), lineHeight: size * 0.6 }}
      >
        {getInitials(name, size < 32 ? 1 : 2)}
      </Text>
      {photoUrl ? (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

type AvatarStackProps = {
  players: readonly { displayName: string; photoUrl?: string | null }[];
  maxCount?: number;
};

/** Overlapping small avatars, for use on a card. */
export function AvatarStack({ players, maxCount = 3 }: AvatarStackProps) {
  if (players.length === 0) return null;
  return (
    <View className="flex-row pl-1.5">
      {players.slice(0, maxCount).map((player, index) => (
        <View key={index} className="-ml-2 rounded-full border-2 border-card bg-card">
          <Avatar name={player.displayName} photoUrl={player.photoUrl} size={24} />
        </View>
      ))}
    </View>
  );
}
