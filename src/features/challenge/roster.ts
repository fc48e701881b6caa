import type { ChallengePlayer, TimeslotDetail } from '@/shared/api/generated';

/** Return the game's attendees, each followed by their guests. */
export function getRoster({ attendees }: Pick<TimeslotDetail, 'attendees'>): ChallengePlayer[] {
  return attendees.flatMap(({ userId, displayName, photoUrl, position, skill, guests }) => [
    { id: userId, userId, hostId: null, displayName, photoUrl, position, skill },
    ...guests.map(({ name, ...guest }) => ({
      ...guest,
      userId: null,
      hostId: userId,
      displayName: name,
      photoUrl: null,
    })),
  ]);
}

function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? '';
}

/** Return "Tom R." for "Tom Reyes". A single word is returned as it is. */
function getFirstNameAndInitial(displayName: string): string {
  const [firstName = '', ...otherNames] = displayName.split(' ');
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial}.` : firstName;
}

/** Return the shortest form of the name of `player` that no other of `players` shares. */
export function getShortName(player: ChallengePlayer, players: ChallengePlayer[]): string {
  const otherNames = players.filter(({ id }) => id !== player.id).map((other) => other.displayName);
  const shortenName = [getFirstName, getFirstNameAndInitial].find(
    (shorten) => !otherNames.map(shorten).includes(shorten(player.displayName)),
  );
  return shortenName?.(player.displayName) ?? player.displayName;
}
