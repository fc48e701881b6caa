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

/** Return the first name of `player`, or the full name if another of `players` shares the first. */
export function getShortName(player: ChallengePlayer, players: ChallengePlayer[]): string {
  const firstName = getFirstName(player.displayName);
  const isShared = players.some(
    ({ id, displayName }) => id !== player.id && getFirstName(displayName) === firstName,
  );
  return isShared ? player.displayName : firstName;
}
