import { createPlayer, type Player } from './players';
import { addPlayers, createTimeslot } from './timeslots';

/** Create a game of Maya Okafor's that Tom Reyes and Idris Khan have joined. */
export async function createChatGame() {
  const organizer = await createPlayer({ displayName: 'Maya Okafor' });
  const { id: timeslotId } = await createTimeslot(organizer, { title: 'Tuesday night 7s' });
  const [tom, idris] = (await addPlayers(timeslotId, 2)) as [Player, Player];
  const postMessage = (sender: Player, text: string) =>
    sender.api.createMessage({ timeslotId, messageCreation: { text } });
  return { timeslotId, organizer, tom, idris, postMessage };
}
