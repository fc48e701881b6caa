import { api, type TimeslotCard } from '@/shared/api/generated';

import { useChallengeFetch } from './useChallenge';
import { useQueueSync } from './useQueueSync';

const CACHED_GAME_COUNT = 5;
const ROSTER_POLLING_INTERVAL_MS = 5 * 60 * 1000;

const { useGetTimeslotQuery, useListMyGamesQuery } = api.enhanceEndpoints({
  endpoints: { listMyGames: { providesTags: ['TimeslotList'] } },
});

/** Keeps a game's detail, which holds its roster, and its challenge fresh in the offline cache. */
function GameCache({ game }: { game: TimeslotCard }) {
  useGetTimeslotQuery(
    { timeslotId: game.id },
    { pollingInterval: ROSTER_POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  useChallengeFetch(game.id);
  return null;
}

/** Runs while signed in: sends queued events and caches the organizer's next games. */
export function ChallengeSync() {
  useQueueSync();
  const { data } = useListMyGamesQuery({ scope: 'organizing' });
  return data?.items
    .filter((game) => game.status !== 'cancelled')
    .slice(0, CACHED_GAME_COUNT)
    .map((game) => <GameCache key={game.id} game={game} />);
}
