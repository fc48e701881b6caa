import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getTint, maxFontScales, typeScale, type ColorName } from '@/shared/theme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

const TONES = {
  info: { color: 'cyan', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'alert-circle' },
  error: { color: 'errorText', icon: 'alert-circle' },
  neutral: { color: 'secondary', icon: 'information-circle-outline' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

type NoticeProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Such as a `TextButton`. */
  trailing?: ReactNode;
  className?: string;
};

export function Notice({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  trailing,
  className = '',
}: NoticeProps) {
  const { color } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const lineHeight = typeScale.small.lineHeight * Math.min(fontScale, maxFontScales.small);
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control px-3 py-2.5 ${className}`}
      style={{ backgroundColor: getTint(color) }}
    >
      <View className="justify-center self-start" style={{ height: lineHeight }}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        variant="small"
        color={color}
        className="flex-1"
      >
        {message}
      </Text>
      {trailing}
    </View>
  );
}
