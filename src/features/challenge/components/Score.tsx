import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { ChallengeMatch, ChallengeState } from '@/shared/api/generated';
import { Text } from '@/shared/components';
import type { TextVariant } from '@/shared/theme';

import { getTeam } from '../selectors';

function GoalCount({ count, variant }: { count: number; variant: TextVariant }) {
  const previousCountRef = useRef(count);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count > previousCountRef.current)
      scale.set(withSequence(withTiming(1.3, { duration: 110 }), withSpring(1)));
    previousCountRef.current = count;
  }, [count, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Text variant={variant} isTabular>
        {count}
      </Text>
    </Animated.View>
  );
}

type ScoreProps = { state: ChallengeState; match: ChallengeMatch; variant: TextVariant };

export function Score({
  state,
  match: { homeTeamId, awayTeamId, homeGoals, awayGoals },
  variant,
}: ScoreProps) {
  const { t } = useTranslation('challenge');
  const home = t(`team.${getTeam(state, homeTeamId).color}`);
  const away = t(`team.${getTeam(state, awayTeamId).color}`);
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('tracker.score', { home, homeGoals, away, awayGoals })}
      className="flex-row items-center gap-1.5"
    >
      <GoalCount count={homeGoals} variant={variant} />
      <Text variant={variant} weight="medium" color="disabled">
        –
      </Text>
      <GoalCount count={awayGoals} variant={variant} />
    </View>
  );
}
