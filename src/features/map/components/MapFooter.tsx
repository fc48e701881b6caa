import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/shared/i18n';
import { sizes } from '@/shared/theme';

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
  /** Called with the height that the footer covers at the left, where the map draws its logo. */
  onInsetChange: (inset: number) => void;
  /** Shown while `status` is `ready`. */
  children: ReactNode;
};

export function MapFooter({ status, error, children, ...handlers }: MapFooterProps) {
  const { t } = useTranslation(['map', 'common']);
  const hasAddButton = status === 'ready';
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
    <View
      pointerEvents="box-none"
      className="absolute bottom-0 left-0 right-0 gap-3 pb-3"
      onLayout={({ nativeEvent: { layout } }) =>
        handlers.onInsetChange(hasAddButton ? layout.height : layout.height - sizes.touch)
      }
    >
      <MapActions
        onAddVenue={hasAddButton ? handlers.onAddVenue : null}
        onLocate={handlers.onLocate}
      />
      {contents[status]}
    </View>
  );
}
