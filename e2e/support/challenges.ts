import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { E2E_API_URL } from '../../dev/scripts/environment';
import type { EventAcknowledgement } from '../../src/shared/api/generated';
import type { Player } from './players';

function buildTeam({ user }: Player, color: string) {
  const { id, displayName, position, skill } = user;
  const player = { id, userId: id, hostId: null, displayName, photoUrl: null, position, skill };
  return { id: randomUUID(), color, players: [player] };
}

/** Play a whole challenge of two one-player teams over the socket. `scores` are home, away. */
export async function playChallenge(
  organizer: Player,
  challengeId: string,
  [homePlayer, awayPlayer]: [Player, Player],
  scores: [number, number][],
): Promise<void> {
  const socket = io(E2E_API_URL, { transports: ['websocket'], auth: { token: organizer.token } });
  const [home, away] = [buildTeam(homePlayer, 'lime'), buildTeam(awayPlayer, 'cyan')];
  const deviceId = randomUUID();
  let sequenceNumber = 0;
  let matchId: string | undefined;

  async function sendAction(type: string, fields: object = {}): Promise<void> {
    const action = { type, id: randomUUID(), occurredAt: new Date(), matchId, ...fields };
    const event = { challengeId, deviceId, sequenceNumber: ++sequenceNumber, action };
    const answer: { data?: EventAcknowledgement } = await socket.emitWithAck(
      type === 'score:tap' ? type : 'challenge:event',
      event,
    );
    if (answer.data?.rejectionCode !== null) throw new Error(`${type}: ${JSON.stringify(answer)}`);
    matchId = answer.data.snapshot.state?.matches.at(-1)?.id;
  }

  try {
    const setup = { teams: [home, away], teamSize: 1, matchMinutes: 7, playoffs: false };
    await sendAction('challenge:start', setup);
    for (const [index, [homeGoals, awayGoals]] of scores.entries()) {
      if (index > 0) await sendAction('match:start');
      const teamIds = [...Array(homeGoals).fill(home.id), ...Array(awayGoals).fill(away.id)];
      for (const teamId of teamIds) await sendAction('score:tap', { teamId, delta: 1 });
      await sendAction('match:end', { shootoutWinnerId: null });
    }
    await sendAction('league:end');
  } finally {
    socket.disconnect();
  }
}
