import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Card, FillBar, Icon, Text, type IconName } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import type { ColorName } from '@/shared/theme';

// Three counts share one row.
const MAX_FONT_SCALE = 1.3;

function Count({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-1 items-center">
      <Text variant="title" weight="bold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="secondary"
        className="text-center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

function NoteRow({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="h-5 justify-center">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="small" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function CountsCard({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { formatShortDate, formatTime } = useFormatters();
  const { capacity, goingCount, heldCount, playersNeeded, minPlayersDeadline, status } = timeslot;
  const isUpcoming = status === 'open' || status === 'full';

  if (capacity === null) {
    return (
      <Card className="gap-3">
        <NoteRow
          icon="star-outline"
          color="primary"
          text={t('interestedCount', { count: timeslot.interestedCount })}
        />
        <NoteRow
          icon="globe-outline"
          color="secondary"
          text={t('importedFrom', { source: timeslot.sourceName })}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      <View className="flex-row">
        <Count label={t('counts.going')} value={`${goingCount}/${capacity}`} />
        <Count label={t('counts.interested')} value={timeslot.interestedCount} />
        <Count label={t('counts.waitlist')} value={timeslot.waitlistCount} />
      </View>
      <FillBar
        value={goingCount + heldCount}
        max={capacity}
        color={isUpcoming ? undefined : 'disabled'}
      />
      {isUpcoming && heldCount > 0 && timeslot.viewer.state !== 'held' && (
        <NoteRow
          icon="timer-outline"
          color="secondary"
          text={t('heldSpots', { count: heldCount })}
        />
      )}
      {isUpcoming && playersNeeded && minPlayersDeadline ? (
        <NoteRow
          icon="people-outline"
          color="warning"
          text={t('playersNeeded', {
            count: playersNeeded,
            date: formatShortDate(minPlayersDeadline),
            time: formatTime(minPlayersDeadline),
          })}
        />
      ) : null}
      {isUpcoming && timeslot.isConfirmed && (
        <NoteRow icon="checkmark-circle" color="success" text={t('confirmed')} />
      )}
    </Card>
  );
}
