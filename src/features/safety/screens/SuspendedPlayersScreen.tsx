import { useLiftSuspensionMutation, useSuspendedPlayerPages } from '../api';
import { RestrictedPlayerList } from '../components/RestrictedPlayerList';

export function SuspendedPlayersScreen() {
  const query = useSuspendedPlayerPages({});
  const [liftSuspension] = useLiftSuspensionMutation();
  return (
    <RestrictedPlayerList restriction="suspended" query={query} liftRestriction={liftSuspension} />
  );
}
