import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { ChallengeState } from '@/shared/api/generated';
import { Footer, Header, Screen, Text } from '@/shared/components';

import { useTurnText } from '../components/useTurnText';
import { SessionTabs } from '../result/SessionTabs';
import { getCurrentMatchNumber, getCurrentPairing } from '../selectors';
import type { ChallengeActions } from '../sync';
import { IntervalControls } from './IntervalControls';
import { NextOnCard } from './NextOnCard';
import { Scoreboard } from './Scoreboard';
import { SessionMenu } from './SessionMenu';
import { TrackerFooter } from './TrackerFooter';

export type SessionViewProps = {
  timeslotId: string;
  state: ChallengeState;
  /** Given only to the organizer. */
  actions?: ChallengeActions;
  banner: ReactNode;
};

function TurnFooter({ state }: { state: ChallengeState }) {
  const turnText = useTurnText(state);
  if (turnText === null) return null;
  return (
    <Footer>
      <Text aria-live="polite" weight="semibold" color="lime" className="flex-1 py-2 text-center">
        {turnText}
      </Text>
    </Footer>
  );
}

export function TrackerView({ timeslotId, state, actions, banner }: SessionViewProps) {
  const { t } = useTranslation('challenge');
  const { keepAwake } = useAdapters();
  useFocusEffect(useCallback(() => keepAwake.acquireWakeLock(), [keepAwake]));
  const title = t(`round.${getCurrentPairing(state).round}`, {
    number: getCurrentMatchNumber(state),
  });

  return (
    <Screen
      header={
        <Header
          title={title}
          trailing={actions && <SessionMenu state={state} actions={actions} />}
        />
      }
      footer={
        actions ? <TrackerFooter state={state} actions={actions} /> : <TurnFooter state={state} />
      }
    >
      {banner}
      <Scoreboard
        state={state}
        actions={actions}
        intervalControls={
          actions && <IntervalControls timeslotId={timeslotId} state={state} actions={actions} />
        }
      />
      <NextOnCard state={state} />
      {/* The key returns to the first tab, which changes when the playoffs start. */}
      <SessionTabs key={state.phase} state={state} />
    </Screen>
  );
}
