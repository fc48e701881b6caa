import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SafetyReportItem, SafetyResolution } from '@/shared/api/generated';
import {
  Card,
  ConfirmSheet,
  EmptyState,
  ListRow,
  PagedList,
  showMutationResult,
  StaleDataNotice,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { useResolveSafetyReportMutation, useSafetyReportPages } from '../api';
import { SafetyReportCard } from './SafetyReportCard';

type Decision = { report: SafetyReportItem; resolution: SafetyResolution };

function getDecisionKey({ report, resolution }: Decision) {
  if (resolution === 'suspend') return 'decision.suspend';
  return report.messageText === null ? 'decision.profile' : 'decision.message';
}

/** The moderators' queue of reported players and messages. It scrolls by itself. */
export function SafetyTab() {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reportsQuery = useSafetyReportPages({});
  const [resolveReport] = useResolveSafetyReportMutation();
  const [pendingDecision, setPendingDecision] = useState<Decision>();
  const [isConfirming, setIsConfirming] = useState(false);

  async function submitDecision({ report, resolution }: Decision) {
    await showMutationResult(
      resolveReport({ reportId: report.id, safetyDecision: { resolution } }),
      t(`queue.resolved.${resolution}`),
    );
    setIsConfirming(false);
  }

  function startDecision(decision: Decision) {
    if (decision.resolution === 'dismiss') return submitDecision(decision);
    setPendingDecision(decision);
    setIsConfirming(true);
  }

  return (
    <>
      <PagedList
        items={reportsQuery.items}
        query={reportsQuery}
        keyExtractor={(report) => report.id}
        renderItem={({ item: report }) => (
          <SafetyReportCard
            // The key keeps a recycled card from inheriting another report's busy button.
            key={report.id}
            report={report}
            onDecide={(resolution) => startDecision({ report, resolution })}
          />
        )}
        header={
          <>
            <StaleDataNotice query={reportsQuery} isOnline={isOnline} />
            <Card padding="rows" className="mt-3">
              <ListRow
                icon="lock-closed-outline"
                title={t('suspended.title')}
                onPress={() => navigation.navigate('SuspendedPlayers')}
              />
            </Card>
          </>
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      {pendingDecision && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t(`${getDecisionKey(pendingDecision)}.title`, {
            name: pendingDecision.report.player.displayName || t('common:formerPlayer'),
          })}
          message={t(`${getDecisionKey(pendingDecision)}.message`)}
          confirmLabel={t(`${getDecisionKey(pendingDecision)}.action`)}
          isDestructive
          onConfirm={() => submitDecision(pendingDecision)}
        />
      )}
    </>
  );
}
