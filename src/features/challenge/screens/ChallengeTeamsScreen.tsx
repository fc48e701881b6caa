import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { ChallengePlayer, TimeslotDetail } from '@/shared/api/generated';
import { Button, Footer, Header, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { SetupGate } from '../setup/SetupGate';
import { TEAM_COLORS, useChallengeDraft } from '../setup/useChallengeDraft';
import { useOpenTracker } from '../setup/useOpenTracker';
import type { ChallengeActions } from '../sync';
import { BalanceSummary } from '../teams/BalanceSummary';
import { MovePlayerSheet } from '../teams/MovePlayerSheet';
import { TeamBoard } from '../teams/TeamBoard';

function TeamsStep({ timeslot, actions }: { timeslot: TimeslotDetail; actions: ChallengeActions }) {
  const { t } = useTranslation('challenge');
  const { haptics } = useAdapters();
  const openTracker = useOpenTracker(timeslot.id);
  const { draft, teams: lineups = [], updateDraft, balanceDraft } = useChallengeDraft(timeslot);
  // The player outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<{ player: ChallengePlayer; isOpen: boolean }>();
  const teams = TEAM_COLORS.slice(0, draft.teamCount).map((color, index) => ({
    color,
    players: lineups[index] ?? [],
  }));
  const hasEmptyTeam = teams.some(({ players }) => players.length === 0);

  function movePlayer(
    { id: playerId }: ChallengePlayer,
    teamIndex: number,
    { isFirst = false } = {},
  ) {
    const nextLineups = teams.map(({ players }, index) => {
      const otherIds = players.map(({ id }) => id).filter((id) => id !== playerId);
      if (index !== teamIndex) return otherIds;
      return isFirst ? [playerId, ...otherIds] : [...otherIds, playerId];
    });
    haptics.playSelection();
    updateDraft({ lineups: nextLineups });
  }

  function dropPlayer(player: ChallengePlayer, teamIndex: number) {
    if (!lineups[teamIndex]?.some(({ id }) => id === player.id)) movePlayer(player, teamIndex);
  }

  function kickOff() {
    if (actions.kickOff({ ...draft, teams: teams.map((team) => ({ ...team, id: randomUUID() })) }))
      openTracker();
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('teams.title')} />}
      footer={
        <Footer note={hasEmptyTeam && t('teams.needsPlayers')}>
          <Button
            variant="secondary"
            icon="shuffle"
            label={t('teams.rebalance')}
            onPress={balanceDraft}
          />
          <Button
            className="flex-1"
            icon="play"
            label={t('teams.kickOff')}
            isDisabled={hasEmptyTeam}
            onPress={kickOff}
          />
        </Footer>
      }
    >
      <TeamBoard
        teams={teams}
        teamSize={draft.teamSize}
        header={
          <BalanceSummary
            teams={teams.map(({ players }) => players)}
            balancedSpread={draft.balancedSpread}
          />
        }
        onMove={dropPlayer}
        onPressPlayer={(player) => setSelection({ player, isOpen: true })}
      />
      {selection && (
        <MovePlayerSheet
          {...selection}
          teams={teams}
          teamSize={draft.teamSize}
          onMove={(teamIndex, options) => {
            movePlayer(selection.player, teamIndex, options);
            setSelection({ ...selection, isOpen: false });
          }}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </Screen>
  );
}

export function ChallengeTeamsScreen({ route }: ScreenProps<'ChallengeTeams'>) {
  const { t } = useTranslation('challenge');
  return (
    <SetupGate timeslotId={route.params.timeslotId} title={t('teams.title')}>
      {(timeslot, actions) => <TeamsStep timeslot={timeslot} actions={actions} />}
    </SetupGate>
  );
}
