import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { Button, Card, IconTile, Text } from '@/shared/components';

import { usePushPermission } from '../hooks/usePushPermission';

/** Offers to turn push on. Renders nothing once it is on, or where it cannot be. */
export function PushPermissionCard() {
  const { t } = useTranslation('notifications');
  const { linking } = useAdapters();
  const { isSupported, permissionStatus, requestPermission } = usePushPermission();
  if (!isSupported || permissionStatus === null || permissionStatus === 'granted') return null;
  const isDenied = permissionStatus === 'denied';
  return (
    <Card outlineColor={isDenied ? 'warning' : 'lime'} className="gap-3">
      <View className="flex-row gap-3">
        <IconTile
          icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          color={isDenied ? 'warning' : 'lime'}
        />
        <View className="flex-1">
          <Text weight="semibold">{t(`permission.${permissionStatus}.title`)}</Text>
          <Text variant="small" color="secondary">
            {t(`permission.${permissionStatus}.message`)}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant={isDenied ? 'secondary' : 'primary'}
        label={t(`permission.${permissionStatus}.action`)}
        onPress={isDenied ? linking.openSettings : requestPermission}
      />
    </Card>
  );
}
