import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Card, IconTile, ListRow } from '@/shared/components';

import { getBestTeamId } from '../engine';
import { getTeam } from '../selectors';
import { useChallenge } from '../sync';
import { LiveSummaryCard } from './LiveSummaryCard';

/** Links a game to its challenge: the setup for its organizer, the live score, or the result. */
export function ChallengeEntryCard({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const { id: timeslotId, viewer, status } = timeslot;
  const isEnabled = viewer.state === 'going' || viewer.isOrganizer || viewer.canManage;
  const { data } = useChallenge(timeslotId, { isEnabled });
  const state = data?.state;
  if (!isEnabled) return null;

  if (!state) {
    const canStart =
      (data?.canWrite ?? viewer.isOrganizer) && status !== 'cancelled' && status !== 'finished';
    return canStart ? (
      <Card padding="rows">
        <ListRow
          icon="trophy-outline"
          title={t('entry.start')}
          subtitle={t('entry.startDetail')}
          onPress={() => navigation.navigate('ChallengeSetup', { timeslotId })}
        />
      </Card>
    ) : null;
  }

  const bestTeamId = getBestTeamId(state);
  if (bestTeamId === null) return <LiveSummaryCard timeslotId={timeslotId} state={state} />;
  const { color } = getTeam(state, bestTeamId);
  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon="trophy" color={color} />}
        title={t('entry.bestTeam', { team: t(`team.${color}`) })}
        subtitle={t('entry.resultDetail')}
        onPress={() => navigation.navigate('LiveTracker', { timeslotId })}
      />
    </Card>
  );
}
