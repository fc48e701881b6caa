import { View } from 'react-native';

import { IconTile, Text, type IconName } from '@/shared/components';

type FormIntroProps = { icon: IconName; title: string; message: string };

export function FormIntro({ icon, title, message }: FormIntroProps) {
  return (
    <View className="mb-2 mt-2 gap-2">
      <IconTile icon={icon} size={56} />
      <Text role="heading" variant="display" className="mt-2">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
