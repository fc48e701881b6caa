import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/shared/api';
import { ListRow } from '@/shared/components';

import { useGetPayoutOverviewQuery } from '../api';
import { AccountStatusBadge } from './AccountStatusBadge';

export function PayoutAccountRow() {
  const { t } = useTranslation('payouts');
  const navigation = useNavigation();
  const { data: overview, refetch } = useGetPayoutOverviewQuery();
  useRefetchOnScreenFocus(refetch);
  return (
    <ListRow
      icon="wallet-outline"
      title={t('title')}
      trailing={overview?.account && <AccountStatusBadge status={overview.account.status} />}
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}
