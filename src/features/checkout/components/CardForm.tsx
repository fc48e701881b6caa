import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { EmptyState } from '@/shared/components';
import { colors } from '@/shared/theme';

interface CardFormProps {
  /** Undefined while the next form is being created. */
  url: string | undefined;
  /** Makes room for a 3-D Secure challenge, whose smallest window is 400 points high. */
  isExpanded: boolean;
  /** Called after each page load, including the processor's redirect once it has a result. */
  onPageLoad: () => unknown;
}

/** The processor's own page. Card numbers never reach this app's code. */
export function CardForm({ url, isExpanded, onPageLoad }: CardFormProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const { WebView } = useAdapters();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="card-outline"
        title={t('form.loadFailed')}
        message={t('common:errors.network_error')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }

  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${isExpanded ? 'h-[420px]' : 'h-[320px]'}`}
    >
      {url !== undefined && (
        <WebView
          url={url}
          label={t('form.label')}
          onLoad={() => {
            setStatus('loaded');
            onPageLoad();
          }}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-card">
          <ActivityIndicator color={colors.lime} aria-label={t('common:loading')} />
        </View>
      )}
    </View>
  );
}
