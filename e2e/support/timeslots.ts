import type { CreateTimeslotApiArg, TimeslotDetail } from '../../src/shared/api/generated';
import { createPlayer, type Player } from './players';

type TimeslotFields = CreateTimeslotApiArg[keyof CreateTimeslotApiArg];

const MILLISECONDS_PER_HOUR = 3_600_000;
const HAGGERSTON_PARK = { lat: 51.5332, lng: -0.0686 };

export const SAMPLE_PROFILES = [
  { displayName: 'Tom Reyes', position: 'GK', skill: 3 },
  { displayName: 'Idris Khan', position: 'FWD', skill: 4 },
  { displayName: 'Sofia Lind', position: 'DEF', skill: 2 },
  { displayName: 'Leo Brandt', position: 'ANY', skill: 3 },
  { displayName: 'Nina Costa', position: 'MID', skill: 5 },
];

/** Return `start` and `end` for a 90-minute game that starts on the hour, about `hours` from now. */
export function getSchedule(hours: number): { start: string; end: string } {
  const start = (Math.ceil(Date.now() / MILLISECONDS_PER_HOUR) + hours) * MILLISECONDS_PER_HOUR;
  return {
    start: new Date(start).toISOString(),
    end: new Date(start + 1.5 * MILLISECONDS_PER_HOUR).toISOString(),
  };
}

async function findSeededVenueId(player: Player): Promise<string> {
  const { items } = await player.api.searchTimeslots({ ...HAGGERSTON_PARK, query: 'Haggerston' });
  return items[0]!.venueId;
}

/** Create a free pickup game two days ahead, at a seeded London venue, with nobody going. */
export async function createTimeslot(
  organizer: Player,
  fields: Partial<TimeslotFields> = {},
): Promise<TimeslotDetail> {
  return organizer.api.createTimeslot({
    timeslotCreation: {
      venueId: fields.venueId ?? (await findSeededVenueId(organizer)),
      kind: 'pickup',
      title: 'Evening 5-a-side',
      ...getSchedule(48),
      capacity: 10,
      priceMinor: 0,
      currency: 'GBP',
      skillMin: 2,
      skillMax: 4,
      isOrganizerPlaying: false,
      ...fields,
    },
  });
}

/** Register `count` players, who join the game or its waitlist in order. */
export async function addPlayers(timeslotId: string, count: number): Promise<Player[]> {
  const players = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      createPlayer(SAMPLE_PROFILES[index % SAMPLE_PROFILES.length]),
    ),
  );
  for (const player of players) await player.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  return players;
}
