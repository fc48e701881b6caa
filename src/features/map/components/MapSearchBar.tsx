import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { NotificationBell } from '@/features/notifications';
import { Icon, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

type MapSearchBarProps = { cityName: string | null; isLoading: boolean; onPress: () => void };

export function MapSearchBar({ cityName, isLoading, onPress }: MapSearchBarProps) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={cityName ? `${t('city.search')}: ${cityName}` : t('city.search')}
        onPress={onPress}
        className="min-h-control flex-1 flex-row items-center gap-2.5 rounded-2xl border border-border bg-card px-3.5 active:bg-control"
      >
        <Icon name="search-outline" size={19} color="secondary" />
        <Text color={cityName ? 'primary' : 'secondary'} numberOfLines={1} className="flex-1">
          {cityName ?? t('city.search')}
        </Text>
        {isLoading && <ActivityIndicator aria-label={t('common:loading')} color={colors.lime} />}
      </Pressable>
      <NotificationBell />
    </View>
  );
}
