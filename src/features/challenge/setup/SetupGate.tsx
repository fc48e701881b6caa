import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTimeslotQuery, type TimeslotDetail } from '@/shared/api/generated';
import { EmptyState, Header, QueryBoundary, Screen } from '@/shared/components';

import { useChallenge, type ChallengeActions } from '../sync';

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

type SetupGateProps = {
  timeslotId: string;
  title: string;
  children: (timeslot: TimeslotDetail, actions: ChallengeActions) => ReactNode;
};

/** Renders `children` once the roster is loaded, if the viewer may still start the challenge. */
export function SetupGate({ timeslotId, title, children }: SetupGateProps) {
  const { t } = useTranslation('challenge');
  const query = useGetTimeslotQuery({ timeslotId });
  const { data: challenge, actions } = useChallenge(timeslotId);
  const openTracker = useOpenTracker(timeslotId);
  const timeslot = query.data;
  const canWrite = challenge?.canWrite ?? timeslot?.viewer.isOrganizer;
  if (timeslot && canWrite && !challenge?.state) return children(timeslot, actions);

  return (
    <Screen header={<Header title={title} />}>
      <QueryBoundary query={query} errorTitle={t('loadFailed')}>
        {() =>
          challenge?.state ? (
            <EmptyState
              icon="football-outline"
              title={t('setup.startedTitle')}
              action={{ label: t('entry.open'), onPress: openTracker }}
            />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title={t('setup.notAllowedTitle')}
              message={t('setup.notAllowedMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
