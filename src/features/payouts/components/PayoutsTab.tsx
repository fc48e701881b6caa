import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PagedQueryResult } from '@/shared/api';
import type { PayoutQueue } from '@/shared/api/generated';
import { Chip, ChipGroup, EmptyState, PagedList, StaleDataNotice } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useFailingRefundPages, usePayoutQueuePages } from '../api';
import { AccountRequestCard } from './AccountRequestCard';
import { FailingRefundCard } from './FailingRefundCard';
import { OwedAccountCard } from './OwedAccountCard';

const QUEUES = ['requested', 'owed', 'refunds'] as const;
type Queue = (typeof QUEUES)[number];

type QueueListProps<Item> = {
  queue: Queue;
  query: PagedQueryResult<{ items: Item[] }>;
  chips: ReactNode;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
};

function QueueList<Item>({ queue, query, chips, getKey, renderCard }: QueueListProps<Item>) {
  const { t } = useTranslation('payouts');
  const isOnline = useIsOnline();
  return (
    <PagedList
      items={query.items}
      query={query}
      header={
        <>
          {chips}
          <StaleDataNotice query={query} isOnline={isOnline} />
        </>
      }
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t(`queue.${queue}.emptyTitle`)}
          message={t(`queue.${queue}.emptyMessage`)}
        />
      }
      keyExtractor={getKey}
      // The key keeps a recycled card from inheriting another item's form or busy button.
      renderItem={({ item }) => <View key={getKey(item)}>{renderCard(item)}</View>}
    />
  );
}

function AccountList({ queue, chips }: { queue: PayoutQueue; chips: ReactNode }) {
  const query = usePayoutQueuePages({ queue });
  const QueueCard = queue === 'requested' ? AccountRequestCard : OwedAccountCard;
  return (
    <QueueList
      queue={queue}
      query={query}
      chips={chips}
      getKey={(account) => account.userId}
      renderCard={(account) => <QueueCard account={account} />}
    />
  );
}

function RefundList({ chips }: { chips: ReactNode }) {
  const query = useFailingRefundPages({});
  return (
    <QueueList
      queue="refunds"
      query={query}
      chips={chips}
      getKey={(refund) => refund.id}
      renderCard={(refund) => <FailingRefundCard refund={refund} />}
    />
  );
}

/** The moderator's money queues. It scrolls by itself. */
export function PayoutsTab() {
  const { t } = useTranslation('payouts');
  const [selectedQueue, setSelectedQueue] = useState<Queue>('requested');
  const chips = (
    <View className="pt-3">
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
