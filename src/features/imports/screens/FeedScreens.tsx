import { useTranslation } from 'react-i18next';

import { Header, QueryPlaceholder, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';

import { importsApi } from '../api';
import { FeedForm } from '../components/FeedForm';

export function AddFeedScreen() {
  return <FeedForm />;
}

export function EditFeedScreen({ route }: ScreenProps<'EditFeed'>) {
  const { t } = useTranslation('imports');
  const feedQuery = importsApi.useGetFeedQuery(route.params);
  if (feedQuery.data) return <FeedForm feed={feedQuery.data} />;
  return (
    <Screen header={<Header title={t('actions.edit')} leading="close" />}>
      <QueryPlaceholder query={feedQuery} />
    </Screen>
  );
}
