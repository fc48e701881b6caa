import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

import type { SearchArea } from './searchAreaSlice';

export function AreaButton({ area, onPress }: { area: SearchArea | null; onPress: () => void }) {
  const { t } = useTranslation('games');
  const { formatDistance } = useFormatters();
  const label = area
    ? joinDetails(area.origin.name ?? t('nearYou'), formatDistance(area.radiusKm * 1000))
    : t('chooseCity');
  return (
    <Pressable
      role="button"
      aria-label={t('changeArea', { area: label })}
      onPress={onPress}
      className="-my-3 min-h-touch max-w-full flex-row items-center gap-1 active:opacity-70"
    >
      <Icon name="location" size={14} color="lime" />
      <Text variant="small" weight="medium" color="lime" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={14} color="lime" />
    </Pressable>
  );
}

export function FilterButton({
  activeCount,
  onPress,
}: {
  activeCount: number;
  onPress: () => void;
}) {
  const { t } = useTranslation('games');
  return (
    <Pressable
      role="button"
      aria-label={
        activeCount > 0 ? t('filters.openActive', { count: activeCount }) : t('filters.open')
      }
      onPress={onPress}
      className="w-control items-center justify-center rounded-2xl border border-border bg-card active:opacity-70"
    >
      <Icon name="options-outline" size={21} color={activeCount > 0 ? 'lime' : 'primary'} />
      {activeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-[18px] w-[18px] items-center justify-center rounded-full bg-lime">
          <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
            {activeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
