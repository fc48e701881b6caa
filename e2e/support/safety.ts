import { randomInt } from 'node:crypto';

import { createPlayer } from './players';
import { createTimeslot } from './timeslots';

/** The moderation queue is shared, so a test finds its own report by the player's name. */
export function createUniqueName(): string {
  return `Rex Dalton ${randomInt(100_000)}`;
}

/** Create a game in whose chat `sender` has written `text`, which `reader` can see. */
export async function createChatWithMessage() {
  const text = 'Cheap boots, message me for the link';
  const [organizer, reader, sender] = await Promise.all([
    createPlayer(),
    createPlayer(),
    createPlayer({ displayName: createUniqueName() }),
  ]);
  const { id: timeslotId } = await createTimeslot(organizer);
  await reader.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  await sender.api.joinTimeslot({ timeslotId, bookingRequest: {} });
  await sender.api.createMessage({ timeslotId, messageCreation: { text } });
  return { timeslotId, reader, sender, text };
}
