import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState } from '@/shared/api/generated';
import { AvatarStack, Card, Text } from '@/shared/components';

import { TeamShirt } from '../components/TeamShirt';
import { getRotation } from '../engine';
import { getTeam } from '../selectors';

/** The league's queue. With two teams there is none. */
export function NextOnCard({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const queue = getRotation(state)
    .slice(2)
    .map((teamId) => getTeam(state, teamId));
  const [nextTeam, ...laterTeams] = queue;
  if (state.phase !== 'league' || !nextTeam) return null;
  return (
    <Card padding="none" className="flex-row items-center gap-3 px-4 py-3">
      <TeamShirt color={nextTeam.color} />
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {t('tracker.nextOn')}
        </Text>
        <Text weight="semibold">
          {t(`team.${nextTeam.color}`)}
          <Text variant="small" color="secondary">
            {laterTeams.map(({ color }) => ` › ${t(`team.${color}`)}`).join('')}
          </Text>
        </Text>
      </View>
      <AvatarStack players={nextTeam.players} maxCount={4} />
    </Card>
  );
}
