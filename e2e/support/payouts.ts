import { readLatestMail } from './mail';
import { createPlayer, getSeededPlayer, type Player } from './players';

export async function createVerifiedPlayer(profile: Record<string, unknown> = {}): Promise<Player> {
  const player = await createPlayer(profile);
  await player.api.sendEmailVerificationCode();
  const [code] = /\d{6}/.exec((await readLatestMail(player.email)).body)!;
  await player.api.verifyEmail({ emailVerification: { code } });
  return player;
}

/** Register a player with an active payout account, who may create priced games. */
export async function createPaidOrganizer(): Promise<Player> {
  const organizer = await createVerifiedPlayer({ displayName: 'Maya Okafor', skill: 4 });
  await organizer.api.requestPayoutAccount({ payoutAccountRequest: { holderName: 'Maya Okafor' } });
  const moderator = await getSeededPlayer('moderator');
  await moderator.api.activatePayoutAccount({
    userId: organizer.id,
    payoutAccountActivation: { processorReference: 'acct_e2e' },
  });
  return organizer;
}
