import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/shared/api';
import {
  Divider,
  Header,
  PagedList,
  QueryPlaceholder,
  Screen,
  SectionHeader,
  StaleDataNotice,
  Text,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { useGetPayoutOverviewQuery, useLedgerPages } from '../api';
import { AccountCard } from '../components/AccountCard';
import { BalanceCard } from '../components/BalanceCard';
import { LedgerRow } from '../components/LedgerRow';

export function PayoutAccountScreen() {
  const { t } = useTranslation('payouts');
  const isOnline = useIsOnline();
  const overviewQuery = useGetPayoutOverviewQuery();
  const ledgerQuery = useLedgerPages({});
  const refetch = () => Promise.all([overviewQuery.refetch(), ledgerQuery.refetch()]);
  useRefetchOnScreenFocus(refetch);
  const overview = overviewQuery.data;
  const header = <Header title={t('title')} />;

  if (overview === undefined) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={{ ...overviewQuery, refetch }} errorTitle={t('loadFailed')} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        items={ledgerQuery.items}
        query={{ ...ledgerQuery, refetch }}
        keyExtractor={(entry) => `${entry.id}:${entry.currency}`}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ItemSeparatorComponent={Divider}
        header={
          <>
            <StaleDataNotice query={{ ...overviewQuery, refetch }} isOnline={isOnline} />
            <AccountCard account={overview.account} hasBalance={overview.balances.length > 0} />
            <BalanceCard balances={overview.balances} />
            <Text variant="small" color="secondary">
              {t('explanation')}
            </Text>
            <SectionHeader title={t('ledger.title')} />
          </>
        }
        emptyState={
          <Text variant="small" color="secondary">
            {t('ledger.empty')}
          </Text>
        }
      />
    </Screen>
  );
}
