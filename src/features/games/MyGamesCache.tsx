import { useMyGamePages } from './api';

/** Keeps the user's games in the offline cache, whether or not they have opened My games. */
export function MyGamesCache() {
  useMyGamePages({ scope: 'upcoming' });
  useMyGamePages({ scope: 'organizing' });
  return null;
}
