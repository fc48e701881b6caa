import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { ChallengeEvent, ChallengeSnapshot, MatchUpdate } from '@/shared/api/generated';
import { restoreStore, signedIn, signedOut, type AppStore } from '@/state';
import {
  createFakeAdapters,
  createTestStore,
  renderWithProviders,
  stubEndpoint,
  TEST_SESSION,
} from '@test';
import { buildChallengeTeams } from '../../../../test/builders/challenge';
import { getFakeSocket } from '../../../../test/fakeSocket';

import { reduceChallenge } from '../engine';
import { createChallengeActions } from './challengeActions';
import { selectStoredChallenge } from './challengeSlice';
import { selectLocalState } from './localState';
import { useChallenge } from './useChallenge';
import { useQueueSync } from './useQueueSync';

const CHALLENGE_ID = 'timeslot-id';
const SETUP = { teams: buildChallengeTeams(3), teamSize: 1, matchMinutes: 7, playoffs: false };

// Retries and flash messages wait on timers.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

/** Deduplicates and reduces events as the server does. */
function createFakeServer() {
  const server = {
    snapshot: {
      challengeId: CHALLENGE_ID,
      version: 0,
      state: null,
      sequenceNumbers: {},
    } as ChallengeSnapshot,
    updates: [] as MatchUpdate[],
    handleEvent(eventName: string, event: ChallengeEvent) {
      const { state, version, sequenceNumbers } = server.snapshot;
      if (eventName === 'challenge:leave') return { data: null };
      if (eventName === 'challenge:join') {
        return { data: { snapshot: server.snapshot, canWrite: true } };
      }
      const expectedNumber = (sequenceNumbers[event.deviceId] ?? 0) + 1;
      if (event.sequenceNumber > expectedNumber) {
        return { error: { status: 409, code: 'sequence_gap' } };
      }
      if (event.sequenceNumber === expectedNumber) {
        server.snapshot = {
          challengeId: CHALLENGE_ID,
          version: version + 1,
          state: reduceChallenge(state, event.action),
          sequenceNumbers: { ...sequenceNumbers, [event.deviceId]: expectedNumber },
        };
        server.updates.push({ version: version + 1, event, match: null });
      }
      return { data: { rejectionCode: null, snapshot: server.snapshot } };
    },
  };
  return server;
}

function Tracker() {
  useQueueSync();
  useChallenge(CHALLENGE_ID);
  return null;
}

function queueMatch(store: AppStore, goalCount: number) {
  const actions = createChallengeActions(store, CHALLENGE_ID);
  actions.kickOff(SETUP);
  for (let index = 0; index < goalCount; index += 1) actions.tapScore('lime', 1);
  return actions;
}

function getPendingEvents(store: AppStore) {
  return selectStoredChallenge(store.getState(), CHALLENGE_ID)?.pendingEvents ?? [];
}

function getHomeGoals(store: AppStore) {
  return selectLocalState(store.getState(), CHALLENGE_ID)?.matches[0]?.homeGoals;
}

function signIn(store: AppStore, userId: string) {
  store.dispatch(signedIn({ token: userId, user: { id: userId, isProfileComplete: true } }));
}

async function waitUntilSynced(store: AppStore) {
  await waitFor(() => expect(getPendingEvents(store)).toEqual([]));
}

describe('the organizer’s queue', () => {
  let store: AppStore;
  let server: ReturnType<typeof createFakeServer>;

  beforeEach(() => {
    store = createTestStore();
    server = createFakeServer();
  });

  it('shows a tap before the server has it', () => {
    queueMatch(store, 2);

    expect(getHomeGoals(store)).toBe(2);
  });

  it('does not queue an action that the rules refuse', () => {
    const actions = queueMatch(store, 0);

    expect(actions.tapScore('lime', -1)).toBe(false);
    expect(getPendingEvents(store)).toHaveLength(1);
  });

  it('sends its events in order on connection, goals as score:tap', async () => {
    queueMatch(store, 1).endMatch();
    const handleEvent = jest.fn(server.handleEvent);
    renderWithProviders(Tracker, { store });

    await getFakeSocket().acceptConnection(handleEvent);

    await waitUntilSynced(store);
    const sentEvents = handleEvent.mock.calls.filter(([name]) => name !== 'challenge:join');
    expect(sentEvents.map(([name, event]) => [name, event.sequenceNumber])).toEqual([
      ['challenge:event', 1],
      ['score:tap', 2],
      ['challenge:event', 3],
    ]);
  });

  it.each([1, 2, 3])('loses nothing when acknowledgement %i is lost', async (lostNumber) => {
    queueMatch(store, 2);
    renderWithProviders(Tracker, { store });
    await getFakeSocket().acceptConnection((eventName, event: ChallengeEvent) => {
      const answer = server.handleEvent(eventName, event);
      if (event.sequenceNumber === lostNumber) throw new Error('the acknowledgement is lost');
      return answer;
    });
    await waitFor(() => expect(server.snapshot.version).toBe(lostNumber));

    await getFakeSocket().dropConnection();
    await getFakeSocket().acceptConnection(server.handleEvent);

    await waitUntilSynced(store);
    expect([getHomeGoals(store), server.snapshot.version]).toEqual([2, 3]);
  });

  it('counts a tap once when its broadcast arrives without its acknowledgement', async () => {
    queueMatch(store, 1);
    renderWithProviders(Tracker, { store });
    await getFakeSocket().acceptConnection((eventName, event: ChallengeEvent) => {
      const answer = server.handleEvent(eventName, event);
      return eventName === 'score:tap' ? new Promise(() => undefined) : answer;
    });
    await waitFor(() => expect(server.updates).toHaveLength(2));

    await getFakeSocket().receiveEvent('match:update', server.updates[1]);

    expect(getHomeGoals(store)).toBe(1);
  });

  it('sends an event again after a server failure', async () => {
    queueMatch(store, 0);
    const handleEvent = jest
      .fn(server.handleEvent)
      .mockReturnValueOnce({ error: { status: 503, code: 'service_unavailable' } });
    renderWithProviders(Tracker, { store });

    await getFakeSocket().acceptConnection(handleEvent);

    await waitFor(() => expect(server.snapshot.version).toBe(1));
  });

  it('shows a rejection and sends the next event', async () => {
    queueMatch(store, 1);
    renderWithProviders(Tracker, { store });

    await getFakeSocket().acceptConnection(() => ({
      data: { rejectionCode: 'stale_action', snapshot: server.snapshot, canWrite: true },
    }));

    await waitUntilSynced(store);
    expect(await screen.findByText(/another phone/i)).toBeOnTheScreen();
  });

  it('starts a new sequence after a gap', async () => {
    const actions = queueMatch(store, 0);
    renderWithProviders(Tracker, { store });
    await getFakeSocket().acceptConnection(server.handleEvent);
    await waitUntilSynced(store);
    server.snapshot = { ...server.snapshot, sequenceNumbers: {} };

    await act(async () => actions.tapScore('lime', 1));

    await waitUntilSynced(store);
    expect(server.snapshot.state?.matches[0]?.homeGoals).toBe(1);
  });

  it('survives sign-out for the same user', () => {
    queueMatch(store, 1);

    store.dispatch(signedOut());
    signIn(store, TEST_SESSION.userId);

    expect(getHomeGoals(store)).toBe(1);
  });

  it('is hidden from another user of the phone', () => {
    queueMatch(store, 1);

    store.dispatch(signedOut());
    signIn(store, 'another-user');

    expect(getPendingEvents(store)).toEqual([]);
  });

  it('leaves nothing on the phone at sign-out once it is synced', async () => {
    queueMatch(store, 1);
    const { unmount } = renderWithProviders(Tracker, { store });
    await getFakeSocket().acceptConnection(server.handleEvent);
    await waitUntilSynced(store);
    unmount();

    store.dispatch(signedOut());
    signIn(store, TEST_SESSION.userId);

    expect(selectStoredChallenge(store.getState(), CHALLENGE_ID)).toBeUndefined();
  });

  it('is stored for the next launch', async () => {
    const persistedStore = await restoreStore(createFakeAdapters());
    signIn(persistedStore, TEST_SESSION.userId);

    queueMatch(persistedStore, 2);

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('floodlit.challenges')).toContain('sequenceNumber\\":3'),
    );
  });
});

describe('a viewer', () => {
  async function watchAfterKickOff() {
    const [server, organizerStore] = [createFakeServer(), createTestStore()];
    queueMatch(organizerStore, 3);
    const [kickOff, ...taps] = getPendingEvents(organizerStore);
    server.handleEvent('challenge:event', kickOff!);
    stubEndpoint('getChallenge', { snapshot: server.snapshot, canWrite: false });
    const { store } = renderWithProviders(Tracker);
    await waitFor(() => expect(getHomeGoals(store)).toBe(0));
    await getFakeSocket().acceptConnection(server.handleEvent);
    taps.forEach((tap) => server.handleEvent('score:tap', tap));
    return { store, updates: server.updates };
  }

  it('follows updates', async () => {
    const { store, updates } = await watchAfterKickOff();

    await getFakeSocket().receiveEvent('match:update', updates[1]);

    expect(getHomeGoals(store)).toBe(1);
  });

  it('ends on the current state after updates out of order', async () => {
    const { store, updates } = await watchAfterKickOff();

    for (const index of [3, 1, 2, 1]) {
      await getFakeSocket().receiveEvent('match:update', updates[index]);
    }

    expect(getHomeGoals(store)).toBe(3);
  });

  it('loads missed updates on reconnection', async () => {
    const { store } = await watchAfterKickOff();

    await getFakeSocket().dropConnection();
    await getFakeSocket().acceptConnection();

    await waitFor(() => expect(getHomeGoals(store)).toBe(3));
  });

  it('is signed out when the server refuses the session', async () => {
    const { store } = await watchAfterKickOff();

    await getFakeSocket().receiveEvent('connect_error', new Error('unauthenticated'));

    expect(store.getState().session).toBeNull();
  });
});
