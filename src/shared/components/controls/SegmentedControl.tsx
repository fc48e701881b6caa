import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '../display/Text';

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  // With large text, one line would be too narrow for whole words.
  const wrapClass = useWindowDimensions().fontScale > 1 ? 'flex-wrap' : 'flex-nowrap';
  return (
    <View role="tablist" className={`flex-row rounded-control bg-card px-1 ${wrapClass}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch shrink grow py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-badge px-2 ${isSelected ? 'bg-control' : 'bg-transparent'}`}
            >
              <Text
                variant="small"
                weight="medium"
                color={isSelected ? 'primary' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
