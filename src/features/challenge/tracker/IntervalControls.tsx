import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState } from '@/shared/api/generated';
import { Button, ConfirmSheet } from '@/shared/components';

import { SEMIFINAL_TEAM_COUNT } from '../engine';
import type { ChallengeActions } from '../sync';
import { LatePlayerSheet } from './LatePlayerSheet';

type IntervalControlsProps = {
  timeslotId: string;
  state: ChallengeState;
  actions: ChallengeActions;
};

/** What the organizer can do only between matches. */
export function IntervalControls({ timeslotId, state, actions }: IntervalControlsProps) {
  const { t } = useTranslation('challenge');
  const [visibleSheet, setVisibleSheet] = useState<'latePlayer' | 'endLeague' | null>(null);
  const closeSheet = () => setVisibleSheet(null);
  const endLeagueLabel = t(state.playoffs ? 'menu.startPlayoffs' : 'menu.finish');
  const playoffsMessage = t(
    state.teams.length >= SEMIFINAL_TEAM_COUNT ? 'menu.semifinalsDetail' : 'menu.finalDetail',
  );

  function endLeague() {
    if (visibleSheet === 'endLeague') actions.endLeague();
    closeSheet();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="secondary"
        size="small"
        icon="person-add-outline"
        label={t('menu.latePlayerShort')}
        onPress={() => setVisibleSheet('latePlayer')}
      />
      {state.phase === 'league' && (
        <Button
          className="grow"
          variant="secondary"
          size="small"
          icon="trophy-outline"
          label={endLeagueLabel}
          onPress={() => setVisibleSheet('endLeague')}
        />
      )}
      <LatePlayerSheet
        isOpen={visibleSheet === 'latePlayer'}
        onClose={closeSheet}
        timeslotId={timeslotId}
        state={state}
        actions={actions}
      />
      <ConfirmSheet
        isOpen={visibleSheet === 'endLeague'}
        onClose={closeSheet}
        title={t('menu.endLeagueTitle')}
        message={state.playoffs ? playoffsMessage : t('menu.finishDetail')}
        confirmLabel={endLeagueLabel}
        onConfirm={endLeague}
      />
    </View>
  );
}
