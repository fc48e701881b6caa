import { useTranslation } from 'react-i18next';

import { translateError } from '@/shared/i18n';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; title?: string; onRetry: () => unknown };

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-outline"
      title={title ?? t('loadFailed')}
      message={translateError(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
