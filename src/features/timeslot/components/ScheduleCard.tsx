import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevicePosition } from '@/features/map';
import type { TimeslotDetail } from '@/shared/api/generated';
import { Card, ListRow, Text } from '@/shared/components';
import { getForeignZoneLabel, joinDetails, useFormatters } from '@/shared/format';
import { getDistanceMeters } from '@/shared/geography';
import { useIsCompact } from '@/shared/hooks';

import { AddToCalendarButton } from './AddToCalendarButton';

export function ScheduleCard({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation(['timeslot', 'common']);
  const navigation = useNavigation();
  const { formatShortDay, formatShortDate, formatTime, formatTimeRange, formatDistance } =
    useFormatters();
  const isCompact = useIsCompact();
  const devicePosition = useDevicePosition();
  const { start, end, venue, refundDeadline, serverTime, status } = timeslot;
  const isUpcoming = status === 'open' || status === 'full';
  const zoneLabel = getForeignZoneLabel(start);

  function describeRefundDeadline(deadline: string): string {
    const key = Date.parse(serverTime) < Date.parse(deadline) ? 'refundUntil' : 'refundEnded';
    return t(key, { date: formatShortDate(deadline), time: formatTime(deadline) });
  }

  return (
    <Card padding="rows">
      <ListRow
        icon="time-outline"
        title={[formatShortDay(start), formatTimeRange(start, end)].join(isCompact ? '\n' : ', ')}
        subtitle={joinDetails(
          zoneLabel && t('localTime', { zone: zoneLabel }),
          isUpcoming && refundDeadline && describeRefundDeadline(refundDeadline),
        )}
        trailing={
          isUpcoming && (
            <View className="-mx-3">
              <AddToCalendarButton timeslot={timeslot} />
            </View>
          )
        }
      />
      <ListRow
        icon="location-outline"
        title={venue.name}
        subtitle={joinDetails(
          venue.surface && t(`common:surface.${venue.surface}`),
          devicePosition &&
            t('distance', { distance: formatDistance(getDistanceMeters(devicePosition, venue)) }),
        )}
        onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
      />
      {isUpcoming && venue.paid && timeslot.source === 'native' && !timeslot.isVenueGame ? (
        <Text variant="caption" color="secondary" className="pb-2 pt-1">
          {t('notReservation')}
        </Text>
      ) : null}
    </Card>
  );
}
