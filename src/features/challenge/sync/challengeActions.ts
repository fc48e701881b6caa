import { randomUUID } from 'expo-crypto';

import type { ChallengePlayer, KickOffAction } from '@/shared/api/generated';
import { showError } from '@/shared/components';
import type { AppStore } from '@/state';

import {
  ActionRejectedError,
  getLatestMatch,
  reduceChallenge,
  type ChallengeAction,
} from '../engine';
import { eventQueued } from './challengeSlice';
import { selectLocalState } from './localState';
import { createNextPosition } from './sequenceSlice';

type ChallengeSetup = Omit<KickOffAction, 'id' | 'occurredAt' | 'type'>;

/**
 * Returns the organizer's actions. Each applies at once and is queued for the server. It returns
 * false, and shows the reason, if the rules refuse it.
 */
export function createChallengeActions(store: AppStore, challengeId: string) {
  const getState = () => selectLocalState(store.getState(), challengeId);

  function createBase() {
    return { id: randomUUID(), occurredAt: new Date().toISOString() };
  }

  function createMatchBase() {
    const state = getState();
    return { ...createBase(), matchId: state ? getLatestMatch(state).id : '' };
  }

  function queueAction(action: ChallengeAction): boolean {
    const userId = store.getState().session?.userId;
    if (userId === undefined) return false;
    try {
      reduceChallenge(getState(), action);
    } catch (error) {
      if (!(error instanceof ActionRejectedError)) throw error;
      showError(error);
      return false;
    }
    const event = { challengeId, ...createNextPosition(store.getState(), challengeId), action };
    store.dispatch(eventQueued({ userId, event }));
    return true;
  }

  return {
    kickOff: ({ teamSize, matchMinutes, playoffs, teams }: ChallengeSetup) =>
      queueAction({
        ...createBase(),
        type: 'challenge:start',
        teamSize,
        matchMinutes,
        playoffs,
        teams,
      }),
    tapScore: (teamId: string, delta: 1 | -1) =>
      queueAction({ ...createMatchBase(), type: 'score:tap', teamId, delta }),
    setClockPaused: (isPaused: boolean) =>
      queueAction({ ...createMatchBase(), type: 'clock:set', isPaused }),
    endMatch: (shootoutWinnerId: string | null = null) =>
      queueAction({ ...createMatchBase(), type: 'match:end', shootoutWinnerId }),
    startMatch: () => queueAction({ ...createMatchBase(), type: 'match:start' }),
    endLeague: () => queueAction({ ...createMatchBase(), type: 'league:end' }),
    addPlayer: (player: ChallengePlayer) =>
      queueAction({ ...createMatchBase(), type: 'player:add', player }),
    undoAction: () =>
      queueAction({
        ...createMatchBase(),
        type: 'action:undo',
        actionId: getState()?.undoStack.at(-1)?.actionId ?? '',
      }),
    discardChallenge: () => queueAction({ ...createMatchBase(), type: 'challenge:discard' }),
  };
}

export type ChallengeActions = ReturnType<typeof createChallengeActions>;
