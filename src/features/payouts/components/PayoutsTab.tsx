import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PayoutQueue } from '@/shared/api/generated';
import { Chip, ChipGroup, EmptyState, PagedList, StaleDataNotice } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useFailingRefundPages, usePayoutQueuePages } from '../api';
import { AccountRequestCard } from './AccountRequestCard';
import { FailingRefundCard } from './FailingRefundCard';
import { OwedAccountCard } from './OwedAccountCard';

const QUEUES = ['requested', 'owed', 'refunds'] as const;
type Queue = (typeof QUEUES)[number];

function EmptyQueue({ queue }: { queue: Queue }) {
  const { t } = useTranslation('payouts');
  return (
    <EmptyState
      icon="checkmark-done"
      title={t(`queue.${queue}.emptyTitle`)}
      message={t(`queue.${queue}.emptyMessage`)}
    />
  );
}

function AccountList({ queue, chips }: { queue: PayoutQueue; chips: ReactNode }) {
  const isOnline = useIsOnline();
  const query = usePayoutQueuePages({ queue });
  const AccountCard = queue === 'requested' ? AccountRequestCard : OwedAccountCard;
  return (
    <PagedList
      items={query.items}
      query={query}
      header={
        <>
          {chips}
          <StaleDataNotice query={{ ...query, data: query.items }} isOnline={isOnline} />
        </>
      }
      emptyState={<EmptyQueue queue={queue} />}
      keyExtractor={(account) => account.userId}
      // The key keeps a recycled card from inheriting another account's form.
      renderItem={({ item }) => <AccountCard key={item.userId} account={item} />}
    />
  );
}

function RefundList({ chips }: { chips: ReactNode }) {
  const isOnline = useIsOnline();
  const query = useFailingRefundPages({});
  return (
    <PagedList
      items={query.items}
      query={query}
      header={
        <>
          {chips}
          <StaleDataNotice query={{ ...query, data: query.items }} isOnline={isOnline} />
        </>
      }
      emptyState={<EmptyQueue queue="refunds" />}
      keyExtractor={(refund) => refund.id}
      renderItem={({ item }) => <FailingRefundCard refund={item} />}
    />
  );
}

/** The moderator's money queues. It scrolls by itself. */
export function PayoutsTab() {
  const { t } = useTranslation('payouts');
  const [selectedQueue, setSelectedQueue] = useState<Queue>('requested');
  const chips = (
    <View className="pt-2">
      <ChipGroup>
        {QUEUES.map((queue) => (
          <Chip
            key={queue}
            role="radio"
            label={t(`queue.${queue}.label`)}
            isSelected={queue === selectedQueue}
            onPress={() => setSelectedQueue(queue)}
          />
        ))}
      </ChipGroup>
    </View>
  );
  if (selectedQueue === 'refunds') return <RefundList chips={chips} />;
  return <AccountList key={selectedQueue} queue={selectedQueue} chips={chips} />;
}
