import { useTranslation } from 'react-i18next';

import { EmptyState, Header, QueryBoundary, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { getBestTeamId } from '../engine';
import { ResultView } from '../result/ResultView';
import { getTeam } from '../selectors';
import { useChallenge } from '../sync';
import { SyncBanner } from '../tracker/SyncBanner';
import { TrackerView } from '../tracker/TrackerView';

export function LiveTrackerScreen({ route, navigation }: ScreenProps<'LiveTracker'>) {
  const { t } = useTranslation('challenge');
  const { timeslotId } = route.params;
  const challenge = useChallenge(timeslotId);
  const { state, canWrite = false } = challenge.data ?? {};

  if (!state) {
    const startAction = {
      label: t('entry.start'),
      onPress: () => navigation.replace('ChallengeSetup', { timeslotId }),
    };
    return (
      <Screen header={<Header title={t('title')} />}>
        <QueryBoundary query={challenge} errorTitle={t('loadFailed')}>
          {() => (
            <EmptyState
              icon="stopwatch-outline"
              title={t('tracker.notStartedTitle')}
              message={t('tracker.notStartedMessage')}
              action={canWrite ? startAction : undefined}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  const bestTeamId = getBestTeamId(state);
  const viewProps = {
    timeslotId,
    state,
    actions: canWrite ? challenge.actions : undefined,
    banner: (
      <SyncBanner
        isConnected={challenge.isConnected}
        canWrite={canWrite}
        pendingCount={challenge.pendingCount}
      />
    ),
  };
  return bestTeamId === null ? (
    <TrackerView {...viewProps} />
  ) : (
    <ResultView {...viewProps} bestTeam={getTeam(state, bestTeamId)} />
  );
}
