import { useNavigation } from '@react-navigation/native';

const SETUP_ROUTE_NAMES = ['ChallengeSetup', 'ChallengeTeams', 'LiveTracker'];

/** Return a function that opens the tracker in place of the set-up screens. */
export function useOpenTracker(timeslotId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !SETUP_ROUTE_NAMES.includes(name)),
        { name: 'LiveTracker', params: { timeslotId } },
      ];
      return { type: 'RESET', payload: { index: routes.length - 1, routes } };
    });
}
