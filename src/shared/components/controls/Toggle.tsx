import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '../display/Text';

const THUMB_TRAVEL = 20;

type ToggleProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** A labelled switch whose whole row is the touch target. */
export function Toggle({ label, description, value, onChange, isDisabled = false }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text color={isDisabled ? 'secondary' : 'primary'}>{label}</Text>
        {description ? (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full px-[3px] ${value ? 'bg-lime' : 'bg-track'} ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-onAccent' : 'bg-white'}`}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
