import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { FillBar, Icon, Text } from '@/shared/components';
import { formatCountdown } from '@/shared/format';
import { useNow } from '@/shared/hooks';
import { getTint } from '@/shared/theme';

const HOLD_SECONDS = 10 * 60;
const WARNING_SECONDS = 60;

interface HoldCountdownProps {
  label: string;
  expiresAt: string;
  /** The server's clock in the response that was received at `fetchedAt`. */
  serverTime: string;
  fetchedAt: number | undefined;
  onExpire?: () => unknown;
}

/** Counts down on the server's clock, whatever the phone's clock is set to. */
export function HoldCountdown({
  label,
  expiresAt,
  serverTime,
  fetchedAt,
  onExpire,
}: HoldCountdownProps) {
  const now = useNow();
  const elapsedMs = Math.max(0, now - (fetchedAt ?? now));
  const secondsLeft = Math.max(
    0,
    Math.ceil((Date.parse(expiresAt) - Date.parse(serverTime) - elapsedMs) / 1000),
  );
  const isExpired = secondsLeft === 0;
  const color = secondsLeft <= WARNING_SECONDS ? 'warning' : 'lime';

  const handleExpire = useEffectEvent(() => onExpire?.());
  useEffect(() => {
    if (isExpired) handleExpire();
  }, [isExpired]);

  return (
    <View
      accessible
      role="timer"
      className="gap-2.5 rounded-card p-4"
      style={{ backgroundColor: getTint(color, 0.08) }}
    >
      <View className="flex-row items-center gap-2">
        <Icon name="timer-outline" color={color} />
        <Text variant="small" weight="semibold" className="flex-1">
          {label}
        </Text>
        <Text variant="heading" color={color} isTabular>
          {formatCountdown(secondsLeft)}
        </Text>
      </View>
      <FillBar value={secondsLeft} max={HOLD_SECONDS} color={color} />
    </View>
  );
}
