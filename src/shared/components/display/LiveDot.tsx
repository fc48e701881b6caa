import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from './Pulse';
import { Text } from './Text';

/** A pulsing dot and the word LIVE. */
export function LiveDot() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Pulse>
        <View className="h-2 w-2 rounded-full bg-lime" />
      </Pulse>
      <Text variant="small" weight="semibold" color="lime">
        {t('live')}
      </Text>
    </View>
  );
}
