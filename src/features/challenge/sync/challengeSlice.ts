/**
 * The last snapshot of each challenge and the events that the server has not acknowledged. They
 * are one persisted slice, so that a restart never restores one without the other.
 */
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { tokenRejected } from '@/shared/api';
import type {
  ChallengeEvent,
  ChallengeSnapshot,
  ChallengeView,
  MatchUpdate,
} from '@/shared/api/generated';
import { registerSlice, signedOut, type RootState } from '@/state';

import { reduceChallenge } from '../engine';

/** Challenges with unsent events are kept beyond this count. */
const MAX_CACHED_CHALLENGE_COUNT = 8;

export interface StoredChallenge {
  userId: string;
  snapshot: ChallengeSnapshot;
  canWrite: boolean;
  pendingEvents: ChallengeEvent[];
}

type UserAction<Payload> = PayloadAction<Payload & { userId: string }>;

// The most recently added challenge is first.
const initialState = { items: [] as StoredChallenge[] };
type SliceState = typeof initialState;

function findChallenge(state: SliceState, userId: string | undefined, challengeId: string) {
  return state.items.find(
    (item) => item.userId === userId && item.snapshot.challengeId === challengeId,
  );
}

function findOrAddChallenge(state: SliceState, userId: string, challengeId: string) {
  const existingChallenge = findChallenge(state, userId, challengeId);
  if (existingChallenge) return existingChallenge;
  const snapshot = { challengeId, version: 0, state: null, sequenceNumbers: {} };
  const challenge: StoredChallenge = { userId, snapshot, canWrite: false, pendingEvents: [] };
  state.items = [challenge, ...evictChallenges(state.items)];
  return challenge;
}

/** Opening many games that have no challenge must not evict one that is being played. */
function evictChallenges(items: StoredChallenge[]): StoredChallenge[] {
  const emptyItems = items.filter((item) => item.snapshot.state === null);
  const startedItems = items.filter((item) => item.snapshot.state !== null);
  const recentItems = [emptyItems, startedItems].flatMap((group) =>
    group.slice(0, MAX_CACHED_CHALLENGE_COUNT - 1),
  );
  return items.filter((item) => item.pendingEvents.length > 0 || recentItems.includes(item));
}

function storeSnapshot(challenge: StoredChallenge, snapshot: ChallengeSnapshot): void {
  if (snapshot.version >= challenge.snapshot.version) challenge.snapshot = snapshot;
}

function isSameEvent(first: ChallengeEvent, second: ChallengeEvent): boolean {
  return first.deviceId === second.deviceId && first.sequenceNumber === second.sequenceNumber;
}

const challengeSlice = createSlice({
  name: 'challenges',
  initialState,
  reducers: {
    viewReceived(state, { payload: { userId, snapshot, canWrite } }: UserAction<ChallengeView>) {
      const challenge = findOrAddChallenge(state, userId, snapshot.challengeId);
      challenge.canWrite = canWrite;
      storeSnapshot(challenge, snapshot);
    },
    snapshotReceived(state, { payload }: UserAction<{ snapshot: ChallengeSnapshot }>) {
      const challenge = findChallenge(state, payload.userId, payload.snapshot.challengeId);
      if (challenge) storeSnapshot(challenge, payload.snapshot);
    },
    /** Ignores an update that does not directly follow the stored version. */
    updateReceived(state, { payload: { userId, version, event } }: UserAction<MatchUpdate>) {
      const snapshot = findChallenge(state, userId, event.challengeId)?.snapshot;
      if (snapshot?.version !== version - 1) return;
      snapshot.state = reduceChallenge(snapshot.state, event.action);
      snapshot.version = version;
      snapshot.sequenceNumbers[event.deviceId] = event.sequenceNumber;
    },
    accessDenied(state, { payload }: UserAction<{ challengeId: string }>) {
      const challenge = findChallenge(state, payload.userId, payload.challengeId);
      if (challenge?.pendingEvents.length === 0) {
        state.items.splice(state.items.indexOf(challenge), 1);
      }
    },
    eventQueued(state, { payload: { userId, event } }: UserAction<{ event: ChallengeEvent }>) {
      const challenge = findOrAddChallenge(state, userId, event.challengeId);
      challenge.canWrite = true;
      challenge.pendingEvents.push(event);
    },
    eventAnswered(
      state,
      { payload }: UserAction<{ event: ChallengeEvent; snapshot?: ChallengeSnapshot }>,
    ) {
      const challenge = findChallenge(state, payload.userId, payload.event.challengeId);
      if (!challenge) return;
      if (payload.snapshot) storeSnapshot(challenge, payload.snapshot);
      challenge.pendingEvents = challenge.pendingEvents.filter(
        (event) => !isSameEvent(event, payload.event),
      );
    },
    /** A gap means that the server went back to a backup, and has applied no queued event. */
    eventsRenumbered(
      state,
      { payload }: UserAction<{ event: ChallengeEvent; newDeviceId: string }>,
    ) {
      const { challengeId, deviceId } = payload.event;
      const challenge = findChallenge(state, payload.userId, challengeId);
      if (!challenge) return;
      challenge.snapshot.version = 0;
      challenge.pendingEvents
        .filter((event) => event.deviceId === deviceId)
        .forEach((event, index) => {
          event.deviceId = payload.newDeviceId;
          event.sequenceNumber = index + 1;
        });
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedOut, tokenRejected), (state) => {
      state.items = state.items.filter((item) => item.pendingEvents.length > 0);
    });
  },
});

export const {
  accessDenied,
  eventAnswered,
  eventQueued,
  eventsRenumbered,
  snapshotReceived,
  updateReceived,
  viewReceived,
} = challengeSlice.actions;

const selectSlice = registerSlice(challengeSlice, { scope: 'device', persistence: { version: 1 } });

export function selectStoredChallenges(state: RootState): StoredChallenge[] {
  return selectSlice(state).items.filter((item) => item.userId === state.session?.userId);
}

export function selectStoredChallenge(state: RootState, challengeId: string) {
  return findChallenge(selectSlice(state), state.session?.userId, challengeId);
}
