import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState, ChallengeTeam } from '@/shared/api/generated';
import { Card, LiveDot, Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

import { findLiveMatch, getCurrentMatchNumber, getCurrentPairing, getTeam } from '../selectors';
import { Score } from './Score';
import { TeamShirt } from './TeamShirt';
import { useTurnText } from './useTurnText';

function TeamLabel({ team, className }: { team: ChallengeTeam; className: string }) {
  const { t } = useTranslation('challenge');
  const isCompact = useIsCompact();
  return (
    <View className={`flex-1 items-center ${isCompact ? 'gap-1' : `gap-2 ${className}`}`}>
      <TeamShirt color={team.color} />
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {t(`team.${team.color}`)}
      </Text>
    </View>
  );
}

type LiveSummaryCardProps = {
  timeslotId: string;
  state: ChallengeState;
  /** Defaults to the round's title. */
  caption?: string;
};

/** The current match of a challenge in play. It opens the live tracker. */
export function LiveSummaryCard({ timeslotId, state, caption }: LiveSummaryCardProps) {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const turnText = useTurnText(state);
  const pairing = getCurrentPairing(state);
  const match = findLiveMatch(state);
  return (
    <Card
      outlineColor="lime"
      className="gap-3"
      onPress={() => navigation.navigate('LiveTracker', { timeslotId })}
    >
      <View className="flex-row items-center gap-4">
        <LiveDot />
        <Text variant="small" color="secondary" numberOfLines={1} className="flex-1 text-right">
          {caption ?? t(`round.${pairing.round}`, { number: getCurrentMatchNumber(state) })}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <TeamLabel team={getTeam(state, pairing.homeTeamId)} className="flex-row" />
        {match ? (
          <Score state={state} match={match} variant="display" />
        ) : (
          <Text variant="heading" color="secondary">
            {t('tracker.versus')}
          </Text>
        )}
        <TeamLabel team={getTeam(state, pairing.awayTeamId)} className="flex-row-reverse" />
      </View>
      <View className="min-h-touch justify-center rounded-control bg-control px-3 py-2">
        <Text variant="small" weight="semibold" className="text-center">
          {turnText ?? t('entry.open')}
        </Text>
      </View>
    </Card>
  );
}
