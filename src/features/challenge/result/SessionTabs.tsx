import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeState } from '@/shared/api/generated';
import { Badge, SegmentedControl } from '@/shared/components';
import { useSession } from '@/state';

import { getShortName } from '../roster';
import { findUserTeam } from '../selectors';
import { PlayerTile } from '../teams/PlayerTile';
import { TeamCard } from '../teams/TeamCard';
import { Bracket } from './Bracket';
import { MatchHistory } from './MatchHistory';
import { StandingsTable } from './StandingsTable';

function Lineups({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const userTeam = findUserTeam(state, useSession()?.userId);
  const players = state.teams.flatMap((team) => team.players);
  return state.teams.map((team) => (
    <TeamCard
      key={team.id}
      team={team}
      teamSize={state.teamSize}
      badge={team === userTeam && <Badge label={t('teams.yours')} color="lime" />}
      renderPlayer={(player) => <PlayerTile player={player} name={getShortName(player, players)} />}
    />
  ));
}

const PANELS = { playoffs: Bracket, table: StandingsTable, matches: MatchHistory, teams: Lineups };

type Tab = keyof typeof PANELS;

const LEAGUE_TABS: Tab[] = ['table', 'matches', 'teams'];

export function SessionTabs({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const hasBracket = state.playoffs && state.phase !== 'league';
  const tabs: Tab[] = hasBracket ? ['playoffs', ...LEAGUE_TABS] : LEAGUE_TABS;
  const [tab, setTab] = useState<Tab>(hasBracket ? 'playoffs' : 'table');
  const Panel = PANELS[tab];
  return (
    <>
      <SegmentedControl
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Panel state={state} />
    </>
  );
}
