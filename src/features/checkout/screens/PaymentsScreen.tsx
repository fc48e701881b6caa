import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/shared/api';
import { EmptyState, Header, PagedList, Screen, StaleDataNotice } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { usePaymentPages } from '../api';
import { PaymentCard } from '../components/PaymentCard';

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>) {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  const query = usePaymentPages({});
  useRefetchOnScreenFocus(query.refetch);

  return (
    <Screen header={<Header title={t('history.title')} />} isScrollable={false}>
      <PagedList
        items={query.items}
        query={query}
        keyExtractor={(payment) => payment.id}
        renderItem={({ item }) => <PaymentCard payment={item} />}
        header={<StaleDataNotice query={{ ...query, data: query.items }} isOnline={isOnline} />}
        errorTitle={t('history.loadFailed')}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('history.findGame'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
            }}
          />
        }
      />
    </Screen>
  );
}
