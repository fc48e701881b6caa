import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ChallengeState, ChallengeTeam, TeamColor } from '@/shared/api/generated';
import { Avatar, Icon, Text } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import { colors } from '@/shared/theme';

import { tallyTeam } from '../engine';
import { getShortName } from '../roster';

const HEADER_HEIGHT = 76;

function Glow({ color }: { color: TeamColor }) {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="50%" cy="36%" r="60%">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function Trophy({ color }: { color: TeamColor }) {
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 })), [scale]);
  return (
    <Animated.View style={scaleStyle}>
      <View
        className="h-[104px] w-[104px] items-center justify-center rounded-full"
        style={{ backgroundColor: colors[color] }}
      >
        <Icon name="trophy" size={52} color="onAccent" />
      </View>
    </Animated.View>
  );
}

export function WinnerHero({ state, team }: { state: ChallengeState; team: ChallengeTeam }) {
  const { t } = useTranslation(['challenge', 'common']);
  const { top } = useSafeAreaInsets();
  const { wins, draws, goalsFor } = tallyTeam(team.id, state.matches);
  return (
    <View className="items-center px-gutter pb-4" style={{ paddingTop: top + HEADER_HEIGHT }}>
      <Glow color={team.color} />
      <Trophy color={team.color} />
      <Text variant="small" weight="semibold" color={team.color} className="mt-4 text-center">
        {t('result.bestTeam')}
      </Text>
      <Text role="heading" variant="hero" className="mt-1">
        {t(`team.${team.color}`)}
      </Text>
      <Text variant="small" color="secondary" className="mt-1 text-center">
        {joinDetails(
          t('result.wins', { count: wins }),
          draws > 0 && t('result.draws', { count: draws }),
          t('result.goals', { count: goalsFor }),
        )}
      </Text>
      <View className="mt-4 flex-row flex-wrap justify-center gap-y-2">
        {team.players.map((player) => (
          <View key={player.id} className="min-w-16 max-w-32 items-center gap-1 px-1">
            <Avatar name={player.displayName} photoUrl={player.photoUrl} size={44} />
            <Text variant="caption" numberOfLines={1}>
              {getShortName(player, team.players) || t('common:formerPlayer')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
