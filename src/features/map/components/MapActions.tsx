import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/shared/components';

type MapActionsProps = { onAddVenue: (() => void) | null; onLocate: () => void };

export function MapActions({ onAddVenue, onLocate }: MapActionsProps) {
  const { t } = useTranslation('map');
  return (
    <View pointerEvents="box-none" className="mx-gutter flex-row-reverse justify-between">
      <View className="rounded-full border border-border">
        <IconButton icon="navigate" color="lime" label={t('location.use')} onPress={onLocate} />
      </View>
      {onAddVenue && (
        <Pressable
          role="button"
          onPress={onAddVenue}
          className="min-h-touch flex-row items-center gap-1.5 rounded-full border border-border bg-card pl-3 pr-4 active:bg-control"
        >
          <Icon name="add" color="lime" />
          <Text variant="small" weight="semibold">
            {t('addVenue')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
