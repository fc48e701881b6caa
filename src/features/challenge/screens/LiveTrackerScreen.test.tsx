import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setLanguage } from '@/shared/i18n';
import { createFakeAdapters, renderWithProviders, stubEndpoint, TEST_SESSION } from '@test';

import { buildChallengePlayer, buildChallengeTeams } from '../../../../test/builders/challenge';
import { buildAttendee, buildTimeslotDetail } from '../../../../test/builders/timeslot';
import { reduceChallenge } from '../engine';
import * as sessionTabs from '../result/SessionTabs';
import * as scoreboard from '../tracker/Scoreboard';
import * as trackerFooter from '../tracker/TrackerFooter';
import * as trackerView from '../tracker/TrackerView';
import { LiveTrackerScreen } from './LiveTrackerScreen';

// The clock and the double-tap guard update state from timers.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

function buildState({
  teams = buildChallengeTeams(3),
  playoffs = true,
  elapsedSeconds = 0,
  actions = [],
} = {}) {
  const occurredAt = new Date(Date.now() - elapsedSeconds * 1000).toISOString();
  const kickOff = {
    type: 'challenge:start',
    id: 'match',
    teamSize: 4,
    matchMinutes: 7,
    playoffs,
    teams,
  };
  return [kickOff, ...actions].reduce(
    (state, action, index) =>
      reduceChallenge(state, {
        id: `action-${index}`,
        matchId: state?.matches.at(-1).id,
        occurredAt,
        ...action,
      }),
    null,
  );
}

const END_MATCH = { type: 'match:end', shootoutWinnerId: null };
const TO_PLAYOFFS = [END_MATCH, { type: 'league:end' }, { type: 'match:start' }];

async function renderTracker(state = buildState(), { canWrite = true, adapters } = {}) {
  stubEndpoint('getChallenge', {
    snapshot: { challengeId: 'game', version: 1, state, sequenceNumbers: {} },
    canWrite,
  });
  const renderResult = renderWithProviders(LiveTrackerScreen, {
    params: { timeslotId: 'game' },
    adapters,
  });
  await screen.findByRole('timer');
  return renderResult;
}

async function pressButton(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => {
  jest.restoreAllMocks();
  act(() => setLanguage('en'));
});

it('shows a goal at once, with a haptic, while the server is unreachable', async () => {
  const { adapters } = await renderTracker();

  await pressButton('Goal for Blue');

  expect(screen.getByLabelText('Lime 0, Blue 1')).toBeOnTheScreen();
  expect(adapters.haptics.playImpact).toHaveBeenCalledTimes(1);
});

it('gives a viewer no control', async () => {
  await renderTracker(buildState(), { canWrite: false });

  expect(screen.queryByRole('button', { name: /Goal|End match|Undo|Pause|More/ })).toBeNull();
});

it('tells a viewer when their team is on', async () => {
  const teams = buildChallengeTeams(3);
  teams[2].players.push(buildChallengePlayer({ userId: TEST_SESSION.userId }));

  await renderTracker(buildState({ teams }), { canWrite: false });

  expect(screen.getByText('You’re on next with Orange')).toBeOnTheScreen();
});

it('does not start the next match on a double tap of End match', async () => {
  await renderTracker();

  await pressButton('End match');
  fireEvent.press(screen.getByRole('button', { name: 'Start match' }));

  expect(screen.getByText('Last match: Lime 0–0 Blue')).toBeOnTheScreen();
});

it('reopens an ended match on Undo', async () => {
  await renderTracker(
    buildState({ actions: [{ type: 'score:tap', teamId: 'lime', delta: 1 }, END_MATCH] }),
  );

  await pressButton('Undo');

  expect(screen.getByLabelText('Lime 1, Blue 0')).toBeOnTheScreen();
});

it('signals full time and keeps the match live', async () => {
  const { adapters } = await renderTracker(buildState({ elapsedSeconds: 7 * 60 + 5 }));

  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(adapters.haptics.playNotification).toHaveBeenCalledWith('warning');
  expect(screen.getByRole('button', { name: 'Goal for Lime' })).toBeEnabled();
});

it('pauses the clock', async () => {
  await renderTracker();

  await pressButton('Pause the clock');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('re-renders only the clock on a tick', async () => {
  const otherComponents = [
    jest.spyOn(trackerView, 'TrackerView'),
    jest.spyOn(scoreboard, 'Scoreboard'),
    jest.spyOn(sessionTabs, 'SessionTabs'),
    jest.spyOn(trackerFooter, 'TrackerFooter'),
  ];
  const getRenderCounts = () => otherComponents.map((component) => component.mock.calls.length);
  await renderTracker();
  // The double-tap guard and the connection banner each render once more after the mount.
  await act(() => jest.advanceTimersByTimeAsync(5000));
  const initialText = screen.getByRole('timer').props.children;
  const initialCounts = getRenderCounts();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('timer')).not.toHaveTextContent(initialText);
  expect(initialCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(initialCounts);
});

it('keeps the screen awake until it closes', async () => {
  const releaseWakeLock = jest.fn();
  const adapters = {
    ...createFakeAdapters(),
    keepAwake: { acquireWakeLock: () => releaseWakeLock },
  };
  const { unmount } = await renderTracker(buildState(), { adapters });
  expect(releaseWakeLock).not.toHaveBeenCalled();

  unmount();

  expect(releaseWakeLock).toHaveBeenCalled();
});

it('adds a late attendee to the smallest team', async () => {
  stubEndpoint(
    'getTimeslot',
    buildTimeslotDetail({ attendees: [buildAttendee({ displayName: 'Noor Aziz' })] }),
  );
  await renderTracker(buildState({ actions: [END_MATCH] }));

  await pressButton('Late arrival');
  await pressButton(/Noor Aziz/);

  expect(await screen.findByText('Noor Aziz joins Lime')).toBeOnTheScreen();
});

it('asks for the shoot-out winner of a drawn final', async () => {
  await renderTracker(buildState({ actions: TO_PLAYOFFS }));

  await pressButton('End match');
  await pressButton('Blue');

  expect(await screen.findByText('Best team of the session')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Blue' })).toBeOnTheScreen();
});

it('names the shoot-out winner before the next playoff', async () => {
  const actions = [...TO_PLAYOFFS, { ...END_MATCH, shootoutWinnerId: 'violet' }];
  await renderTracker(buildState({ teams: buildChallengeTeams(4), actions }));

  expect(screen.getByText('Violet won on penalties')).toBeOnTheScreen();
});

it('names the leader of the table when there are no playoffs', async () => {
  await renderTracker(
    buildState({
      playoffs: false,
      actions: [{ type: 'score:tap', teamId: 'cyan', delta: 1 }, END_MATCH],
    }),
  );

  await pressButton('Finish the session');
  await screen.findByText('Close the table?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Finish the session' }).at(-1));

  expect(await screen.findByRole('heading', { name: 'Blue' })).toBeOnTheScreen();
});

it.each([
  ['es', [], 'Partido 1'],
  ['pt', [], 'Partida 1'],
  ['es', TO_PLAYOFFS, 'Semifinal'],
])('titles the round in %s', async (language, actions, expectedTitle) => {
  setLanguage(language);

  await renderTracker(buildState({ teams: buildChallengeTeams(4), actions }));

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
