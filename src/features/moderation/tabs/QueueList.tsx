import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PagedQueryResult } from '@/shared/api';
import { EmptyState, PagedList, StaleDataNotice, type IconName } from '@/shared/components';
import { useIsOnline } from '@/state';

type QueueListProps<Item extends { id: string }> = {
  query: PagedQueryResult<{ items: Item[] }>;
  emptyIcon: IconName;
  emptyMessage: string;
  renderCard: (item: Item) => ReactElement;
};

export function QueueList<Item extends { id: string }>({
  query,
  emptyIcon,
  emptyMessage,
  renderCard,
}: QueueListProps<Item>) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  return (
    <PagedList
      items={query.items}
      query={query}
      header={<StaleDataNotice query={query} isOnline={isOnline} />}
      keyExtractor={(item) => item.id}
      // The key stops a recycled card from keeping another item's typed reason.
      renderItem={({ item }) => <View key={item.id}>{renderCard(item)}</View>}
      emptyState={<EmptyState icon={emptyIcon} title={t('emptyTitle')} message={emptyMessage} />}
    />
  );
}
