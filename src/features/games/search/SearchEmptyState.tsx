import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useAppDispatch, useIsOnline } from '@/state';

import { useStartGameAction } from '../useStartGameAction';
import { MAX_RADIUS_KM } from './gameFilters';
import { radiusChanged } from './searchAreaSlice';

type SearchEmptyStateProps = { hasFilters: boolean; radiusKm: number; onClearFilters: () => void };

export function SearchEmptyState({ hasFilters, radiusKm, onClearFilters }: SearchEmptyStateProps) {
  const { t } = useTranslation('games');
  const { formatDistance } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const startGameAction = useStartGameAction();
  const widenAction =
    isOnline && radiusKm < MAX_RADIUS_KM
      ? {
          label: t('empty.widen', { distance: formatDistance(MAX_RADIUS_KM * 1000) }),
          onPress: () => dispatch(radiusChanged(MAX_RADIUS_KM)),
        }
      : undefined;

  if (hasFilters) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('empty.noMatchTitle')}
        message={t(isOnline ? 'empty.noMatchMessage' : 'empty.offlineMessage')}
        action={{ label: t('empty.clearFilters'), onPress: onClearFilters }}
        secondaryAction={widenAction}
      />
    );
  }
  return (
    <EmptyState
      icon="football-outline"
      title={t('empty.noGamesTitle')}
      message={t('empty.noGamesMessage')}
      action={startGameAction}
      secondaryAction={widenAction}
    />
  );
}
