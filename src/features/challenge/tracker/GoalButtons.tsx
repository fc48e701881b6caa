import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ChallengeTeam } from '@/shared/api/generated';
import { Icon, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

type GoalButtonsProps = {
  team: ChallengeTeam;
  goalCount: number;
  onTap: (teamId: string, delta: 1 | -1) => void;
};

export function GoalButtons({ team, goalCount, onTap }: GoalButtonsProps) {
  const { t } = useTranslation('challenge');
  const { haptics } = useAdapters();
  const name = t(`team.${team.color}`);

  function addGoal() {
    haptics.playImpact();
    onTap(team.id, 1);
  }

  function removeGoal() {
    haptics.playSelection();
    onTap(team.id, -1);
  }

  return (
    <View className="h-goal flex-1 flex-row gap-1.5">
      <Pressable
        role="button"
        aria-label={t('tracker.removeGoal', { team: name })}
        disabled={goalCount === 0}
        onPress={removeGoal}
        className="w-touch items-center justify-center rounded-control bg-control active:opacity-70"
      >
        <Icon name="remove" color={goalCount === 0 ? 'disabled' : 'primary'} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('tracker.addGoal', { team: name })}
        onPress={addGoal}
        className="flex-1 flex-row items-center justify-center gap-1 rounded-control active:opacity-70"
        style={{ backgroundColor: colors[team.color] }}
      >
        <Icon name="add" size={22} color="onAccent" />
        <Text weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
          {t('tracker.goal')}
        </Text>
      </Pressable>
    </View>
  );
}
