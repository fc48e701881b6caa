import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeMatch, ChallengeState } from '@/shared/api/generated';
import { Card, Icon, Text } from '@/shared/components';
import { joinDetails } from '@/shared/format';

import { getWinnerId } from '../engine';
import { getTeam } from '../selectors';

type MatchRowProps = {
  state: ChallengeState;
  match: ChallengeMatch;
  number: number;
  hasDivider: boolean;
};

function MatchRow({ state, match, number, hasDivider }: MatchRowProps) {
  const { t } = useTranslation('challenge');
  const winnerId = getWinnerId(match);
  const { shootoutWinnerId } = match;

  function renderTeam(teamId: string, directionClass: string) {
    const { color } = getTeam(state, teamId);
    return (
      <View className={`flex-1 items-center gap-2 ${directionClass}`}>
        <Icon name="shirt" size={16} color={color} />
        <Text
          variant="small"
          weight={teamId === winnerId ? 'semibold' : 'regular'}
          color={teamId === winnerId ? 'primary' : 'secondary'}
          numberOfLines={1}
          className="shrink"
        >
          {t(`team.${color}`)}
        </Text>
      </View>
    );
  }

  return (
    <View accessible className={`gap-0.5 border-border py-2.5 ${hasDivider ? 'border-t' : ''}`}>
      <Text variant="caption" color="secondary" className="text-center">
        {joinDetails(
          t(`round.${match.round}`, { number }),
          shootoutWinnerId &&
            t('shootout.winner', { team: t(`team.${getTeam(state, shootoutWinnerId).color}`) }),
        )}
      </Text>
      <View className="flex-row items-center gap-4">
        {renderTeam(match.homeTeamId, 'flex-row-reverse')}
        <Text weight="bold" isTabular>{`${match.homeGoals} – ${match.awayGoals}`}</Text>
        {renderTeam(match.awayTeamId, 'flex-row')}
      </View>
    </View>
  );
}

/** The ended matches, newest first. */
export function MatchHistory({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const matches = state.matches.filter(({ status }) => status === 'ended').reverse();
  return (
    <Card padding="rows">
      {matches.length === 0 && (
        <Text variant="small" color="secondary" className="py-4 text-center">
          {t('matches.empty')}
        </Text>
      )}
      {matches.map((match, index) => (
        <MatchRow
          key={match.id}
          state={state}
          match={match}
          number={matches.length - index}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}
