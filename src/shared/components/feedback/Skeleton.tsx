import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from '../display/Pulse';
import { Card } from '../layout/Card';

/** A pulsing block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return (
    <Pulse>
      <View className={`bg-control ${className}`} />
    </Pulse>
  );
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Pulse>
            <View className="mb-4 flex-row gap-4">
              <View className="flex-1 gap-2.5">
                <View className="h-4 w-3/4 rounded-full bg-control" />
                <View className="h-3 w-1/2 rounded-full bg-control" />
              </View>
              <View className="h-9 w-14 rounded-badge bg-control" />
            </View>
            <View className="h-1 rounded-full bg-control" />
          </Pulse>
        </Card>
      ))}
    </View>
  );
}
