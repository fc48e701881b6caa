import { useBlockedPlayerPages, useUnblockPlayerMutation } from '../api';
import { RestrictedPlayerList } from '../components/RestrictedPlayerList';

export function BlockedPlayersScreen() {
  const query = useBlockedPlayerPages({});
  const [unblockPlayer] = useUnblockPlayerMutation();
  return (
    <RestrictedPlayerList restriction="blocked" query={query} liftRestriction={unblockPlayer} />
  );
}
