import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View className="gap-2 rounded-card border border-border bg-card p-6">
      <View className="mb-2 h-20 w-20 items-center justify-center self-center rounded-full border border-border bg-screen">
        <Icon name={icon} size={36} color="lime" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-2" {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </View>
  );
}
