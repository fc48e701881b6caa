import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTimeslotQuery, type TimeslotDetail } from '@/shared/api/generated';
import { EmptyState, Header, QueryBoundary, Screen } from '@/shared/components';

import { useChallenge, type ChallengeActions } from '../sync';
import { useOpenTracker } from './useOpenTracker';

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
