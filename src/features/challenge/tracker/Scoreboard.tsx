import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState, ChallengeTeam } from '@/shared/api/generated';
import { Card, Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

import { Score } from '../components/Score';
import { TeamShirt } from '../components/TeamShirt';
import { getLatestMatch } from '../engine';
import { findLiveMatch, getCurrentPairing, getTeam } from '../selectors';
import type { ChallengeActions } from '../sync';
import { GoalButtons } from './GoalButtons';
import { MatchClock } from './MatchClock';

function TeamColumn({ team }: { team: ChallengeTeam }) {
  const { t } = useTranslation('challenge');
  return (
    <View className="flex-1 items-center gap-1">
      <TeamShirt color={team.color} size={56} />
      <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
        {t(`team.${team.color}`)}
      </Text>
    </View>
  );
}

function LastResult({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const { homeTeamId, awayTeamId, homeGoals, awayGoals, shootoutWinnerId } = getLatestMatch(state);
  const home = t(`team.${getTeam(state, homeTeamId).color}`);
  const away = t(`team.${getTeam(state, awayTeamId).color}`);
  return (
    <View>
      <Text variant="small" color="secondary" className="text-center">
        {t('tracker.lastResult', { home, away, homeGoals, awayGoals })}
      </Text>
      {shootoutWinnerId !== null && (
        <Text variant="small" color="secondary" className="text-center">
          {t('shootout.winner', { team: shootoutWinnerId === homeTeamId ? home : away })}
        </Text>
      )}
    </View>
  );
}

type ScoreboardProps = {
  state: ChallengeState;
  /** Given only to the organizer. */
  actions?: ChallengeActions;
  /** Shown at the bottom between matches. */
  intervalControls?: ReactNode;
};

/** The live match, or between matches the next pairing. */
export function Scoreboard({ state, actions, intervalControls }: ScoreboardProps) {
  const { t } = useTranslation('challenge');
  const isCompact = useIsCompact();
  const match = findLiveMatch(state);
  const pairing = getCurrentPairing(state);
  const homeTeam = getTeam(state, pairing.homeTeamId);
  const awayTeam = getTeam(state, pairing.awayTeamId);
  const hasDoubleDigits = match !== undefined && Math.max(match.homeGoals, match.awayGoals) >= 10;

  return (
    <Card outlineColor={match ? 'lime' : 'disabled'} className="gap-3">
      <MatchClock
        match={match}
        matchMinutes={state.matchMinutes}
        onSetPaused={actions?.setClockPaused}
      />
      <View className="flex-row items-center">
        <TeamColumn team={homeTeam} />
        {match ? (
          <Score
            state={state}
            match={match}
            variant={isCompact || hasDoubleDigits ? 'hero' : 'score'}
          />
        ) : (
          <Text variant="display" color="secondary" className="min-w-28 text-center">
            {t('tracker.versus')}
          </Text>
        )}
        <TeamColumn team={awayTeam} />
      </View>
      {match && actions && (
        <View className="flex-row gap-3">
          <GoalButtons team={homeTeam} goalCount={match.homeGoals} onTap={actions.tapScore} />
          <GoalButtons team={awayTeam} goalCount={match.awayGoals} onTap={actions.tapScore} />
        </View>
      )}
      {!match && (
        <>
          <LastResult state={state} />
          {intervalControls}
        </>
      )}
    </Card>
  );
}
