import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/shared/components';

const PLAYER_ROW_COUNT = 4;

export function TimeslotSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3 pt-12">
      <Skeleton className="h-6 w-2/5 rounded-badge" />
      <Skeleton className="h-9 w-3/4 rounded-badge" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-24 rounded-card" />
      <Skeleton className="h-touch rounded-control" />
      {Array.from({ length: PLAYER_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <Skeleton className="h-4 w-40 rounded-full" />
        </View>
      ))}
    </View>
  );
}
