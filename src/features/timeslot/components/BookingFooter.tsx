import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { TimeslotDetail } from '@/shared/api/generated';
import { Button, Footer, showError } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { useJoinAction } from '../hooks/useJoinAction';
import { InterestButton } from './InterestButton';
import { LeaveButton } from './LeaveButton';

function MainAction({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { linking } = useAdapters();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const runJoinAction = useJoinAction(timeslot);
  const { externalUrl, priceMinor, viewer } = timeslot;

  if (timeslot.source === 'imported') {
    return externalUrl ? (
      <Button
        label={t('actions.openSource')}
        icon="open-outline"
        className="flex-1"
        isDisabled={!isOnline}
        onPress={() => void linking.openBrowser(externalUrl).catch(showError)}
      />
    ) : null;
  }
  if (viewer.canLeave && viewer.joinAction === null)
    return <LeaveButton timeslot={timeslot} className="flex-1" />;

  function getJoinLabel(): string {
    if (viewer.joinAction === 'waitlist') return t('actions.joinWaitlist');
    if (viewer.joinAction !== 'pay') return t('actions.join');
    const amount = formatMoney(viewer.amountDueMinor ?? priceMinor ?? 0, timeslot);
    const isResuming = viewer.state === 'held' && !viewer.isOffer;
    return t(isResuming ? 'actions.finishPaying' : 'actions.pay', { amount });
  }

  return (
    <Button
      label={getJoinLabel()}
      className="flex-1"
      isDisabled={!isOnline || viewer.joinAction === null}
      onPress={runJoinAction}
    />
  );
}

export function BookingFooter({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation(['timeslot', 'common']);
  const isOnline = useIsOnline();
  const { joinRefusal, state } = timeslot.viewer;
  const isImported = timeslot.source === 'imported';

  if (timeslot.status === 'cancelled' || (timeslot.status === 'finished' && !isImported))
    return null;
  if (joinRefusal === 'timeslot_started') return <Footer note={t('errors.timeslot_started')} />;

  const refusalNote = joinRefusal && !isImported && t(`errors.${joinRefusal}`);
  return (
    <Footer note={isOnline ? refusalNote : t('common:offline.actionDisabled')}>
      {state === 'held' ? (
        <LeaveButton timeslot={timeslot} />
      ) : (
        <InterestButton timeslot={timeslot} />
      )}
      <MainAction timeslot={timeslot} />
    </Footer>
  );
}
