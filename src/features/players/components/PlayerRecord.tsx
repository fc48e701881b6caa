import { useTranslation } from 'react-i18next';

import { useRefetchOnScreenFocus } from '@/shared/api';
import { QueryBoundary, SkeletonCards } from '@/shared/components';

import { useGetPlayerQuery } from '../api';
import { RecordSummary } from './RecordSummary';

export function PlayerRecord({ userId }: { userId: string }) {
  const { t } = useTranslation('players');
  const query = useGetPlayerQuery({ userId });
  useRefetchOnScreenFocus(query.refetch);
  return (
    <QueryBoundary
      query={query}
      skeleton={<SkeletonCards count={1} />}
      errorTitle={t('loadFailed')}
    >
      {(player) => <RecordSummary player={player} />}
    </QueryBoundary>
  );
}
