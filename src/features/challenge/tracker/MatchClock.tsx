import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ChallengeMatch } from '@/shared/api/generated';
import { FillBar, IconButton, LiveDot, Text } from '@/shared/components';
import { formatCountdown } from '@/shared/format';
import { useNow } from '@/shared/hooks';

import { getElapsedMs } from '../engine';

const TICK_INTERVAL_MS = 250;

type ClockStatus = 'ready' | 'running' | 'paused' | 'timeUp';

function getClockStatus(match: ChallengeMatch | undefined, isTimeUp: boolean): ClockStatus {
  if (!match) return 'ready';
  if (match.pausedAt !== null) return 'paused';
  return isTimeUp ? 'timeUp' : 'running';
}

type MatchClockProps = {
  /** Undefined between matches. */
  match: ChallengeMatch | undefined;
  matchMinutes: number;
  /** Given only to the organizer. */
  onSetPaused?: (isPaused: boolean) => void;
};

/** Counts down to full time, then counts the added time. It never ends the match. */
export function MatchClock({ match, matchMinutes, onSetPaused }: MatchClockProps) {
  const { t } = useTranslation('challenge');
  const { haptics } = useAdapters();
  const now = useNow(TICK_INTERVAL_MS);
  // With large text, the status needs more than its equal share beside the clock.
  const statusClass = useWindowDimensions().fontScale > 1 ? 'grow' : 'flex-1';
  const totalSeconds = matchMinutes * 60;
  const elapsedSeconds = match ? Math.floor(getElapsedMs(match, now) / 1000) : 0;
  const isTimeUp = elapsedSeconds >= totalSeconds;
  const status = getClockStatus(match, isTimeUp);
  const isPaused = status === 'paused';
  const clockText = formatCountdown(Math.abs(totalSeconds - elapsedSeconds)).padStart(5, '0');

  useEffect(() => {
    if (isTimeUp) haptics.playNotification('warning');
  }, [haptics, isTimeUp]);

  return (
    <View className="gap-2.5">
      <View className="min-h-touch flex-row flex-wrap items-center gap-1">
        <View aria-live="polite" className={statusClass}>
          {status === 'running' ? (
            <LiveDot />
          ) : (
            <Text
              variant="small"
              weight="semibold"
              color={status === 'timeUp' ? 'warning' : 'secondary'}
            >
              {t(`tracker.${status}`)}
            </Text>
          )}
        </View>
        <Text role="timer" variant="display" color={isTimeUp ? 'warning' : 'primary'} isTabular>
          {elapsedSeconds > totalSeconds ? `+${clockText}` : clockText}
        </Text>
        <View className="min-w-touch flex-1 items-end">
          {match && onSetPaused && (
            <IconButton
              variant="control"
              icon={isPaused ? 'play' : 'pause'}
              color={isPaused ? 'lime' : 'primary'}
              label={t(isPaused ? 'tracker.resume' : 'tracker.pause')}
              onPress={() => onSetPaused(!isPaused)}
            />
          )}
        </View>
      </View>
      <FillBar value={elapsedSeconds} max={totalSeconds} color={isTimeUp ? 'warning' : 'lime'} />
    </View>
  );
}
