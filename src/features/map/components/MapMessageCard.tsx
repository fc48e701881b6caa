import { View } from 'react-native';

import { Button, Icon, Text, type ButtonProps, type IconName } from '@/shared/components';

type MapMessageCardProps = { icon: IconName; title: string; message: string; action: ButtonProps };

/** An empty or error state that is low enough to leave the map usable. */
export function MapMessageCard({ icon, title, message, action }: MapMessageCardProps) {
  return (
    <View className="mx-gutter gap-3 rounded-card border border-border bg-card p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-full border border-border bg-screen">
          <Icon name={icon} size={26} color="lime" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Button {...action} />
    </View>
  );
}
