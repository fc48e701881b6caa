import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/shared/i18n';

import { MapActions } from './MapActions';
import { MapMessageCard } from './MapMessageCard';

export type MapStatus = 'ready' | 'noOrigin' | 'failed' | 'empty' | 'noMatches';

type MapFooterProps = {
  status: MapStatus;
  error: unknown;
  onAddVenue: () => void;
  onLocate: () => void;
  onChooseCity: () => void;
  onClearFilters: () => void;
  onRetry: () => unknown;
  /** Shown while `status` is `ready`. */
  children: ReactNode;
};

export function MapFooter({ status, error, children, ...handlers }: MapFooterProps) {
  const { t } = useTranslation(['map', 'common']);
  const contents: Record<MapStatus, ReactNode> = {
    ready: children,
    noOrigin: (
      <MapMessageCard
        icon="navigate-outline"
        title={t('noOrigin.title')}
        message={t('noOrigin.message')}
        action={{ label: t('city.title'), icon: 'search', onPress: handlers.onChooseCity }}
      />
    ),
    failed: (
      <MapMessageCard
        icon="cloud-outline"
        title={t('loadFailed')}
        message={translateError(error)}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          variant: 'secondary',
          onPress: handlers.onRetry,
        }}
      />
    ),
    empty: (
      <MapMessageCard
        icon="map-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('addVenue'), icon: 'add', onPress: handlers.onAddVenue }}
      />
    ),
    noMatches: (
      <MapMessageCard
        icon="options-outline"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{
          label: t('filters.clear'),
          variant: 'secondary',
          onPress: handlers.onClearFilters,
        }}
      />
    ),
  };
  return (
    <View pointerEvents="box-none" className="absolute bottom-0 left-0 right-0 gap-3 pb-3">
      <MapActions
        onAddVenue={status === 'ready' ? handlers.onAddVenue : null}
        onLocate={handlers.onLocate}
      />
      {contents[status]}
    </View>
  );
}
