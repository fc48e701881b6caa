import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/shared/api';
import { ListRow } from '@/shared/components';

import { managerApi } from '../api';

/** Profile's link to the dashboard. Renders nothing for a user who manages no venue. */
export function ManageVenuesRow() {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { data, refetch } = managerApi.useListManagedVenuesQuery();
  useRefetchOnScreenFocus(refetch);
  if (!data?.items.length) return null;
  return (
    <ListRow
      icon="stats-chart-outline"
      title={t('title')}
      value={t('venueCount', { count: data.items.length })}
      onPress={() => navigation.navigate('ManagerDashboard')}
    />
  );
}
