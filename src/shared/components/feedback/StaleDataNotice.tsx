import { useTranslation } from 'react-i18next';

import { TextButton } from '../controls/TextButton';
import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import type { QueryState } from './QueryBoundary';

type StaleDataNoticeProps = {
  query: QueryState<unknown> & { items?: unknown };
  isOnline: boolean;
  className?: string;
};

/** Says why the data on screen may be old: the phone is offline, or the last refresh failed. */
export function StaleDataNotice({ query, isOnline, className }: StaleDataNoticeProps) {
  const { t } = useTranslation();
  if (!isOnline)
    return <OfflineBanner className={className} updatedAt={query.fulfilledTimeStamp} />;
  const hasData = (query.data ?? query.items) !== undefined;
  if (!hasData || !query.error || query.isFetching) return null;
  return (
    <Notice
      tone="error"
      className={className}
      message={t('refreshFailed')}
      trailing={
        <TextButton label={t('actions.retry')} color="primary" onPress={() => query.refetch()} />
      }
    />
  );
}
