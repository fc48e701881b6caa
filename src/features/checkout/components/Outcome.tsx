import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button, Icon, Text, type ButtonProps, type IconName } from '@/shared/components';
import { colors, getTint, type ColorName } from '@/shared/theme';

interface OutcomeProps {
  /** Without it, a spinner. */
  icon?: IconName;
  color: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A result that fills the screen, with its actions at the bottom. */
export function Outcome({
  icon,
  color,
  title,
  message,
  children,
  action,
  secondaryAction,
}: OutcomeProps) {
  return (
    <>
      <View aria-live="polite" className="grow items-center justify-center gap-2 px-4 py-6">
        <Animated.View entering={ZoomIn}>
          <View
            className="mb-3 h-24 w-24 items-center justify-center rounded-full"
            style={{ backgroundColor: getTint(color) }}
          >
            {icon ? (
              <Icon name={icon} size={48} color={color} />
            ) : (
              <ActivityIndicator size="large" color={colors[color]} />
            )}
          </View>
        </Animated.View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      <View className="gap-2">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </>
  );
}
