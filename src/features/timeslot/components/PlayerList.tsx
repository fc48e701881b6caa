import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attendee, TimeslotDetail } from '@/shared/api/generated';
import { Badge, EmptyState, PlayerRow, SectionHeader, Text } from '@/shared/components';
import { useSession } from '@/state';

function PartyRows({
  attendee,
  waitlistPosition,
}: {
  attendee: Attendee;
  waitlistPosition?: number;
}) {
  const { t } = useTranslation(['timeslot', 'common']);
  const navigation = useNavigation();
  const isViewer = useSession()?.userId === attendee.userId;
  const name = attendee.displayName || t('common:formerPlayer');
  const renderPosition = (position?: number) =>
    waitlistPosition !== undefined && (
      <Text variant="small" color="secondary" isTabular className="min-w-4 text-center">
        {position}
      </Text>
    );

  return (
    <>
      <View role="listitem">
        <PlayerRow
          name={name}
          photoUrl={attendee.photoUrl}
          position={attendee.position}
          skill={attendee.skill}
          leading={renderPosition(waitlistPosition)}
          accessory={
            <>
              {attendee.isOrganizer && <Badge color="lime" label={t('organizer')} />}
              {isViewer && !attendee.isOrganizer && <Badge label={t('you')} />}
            </>
          }
          onPress={
            attendee.displayName
              ? () => navigation.navigate('PlayerProfile', { userId: attendee.userId })
              : undefined
          }
        />
      </View>
      {attendee.guests.map((guest) => (
        <View key={guest.id} role="listitem">
          <PlayerRow
            name={guest.name || t('guest')}
            subtitle={t('guestOf', { name })}
            position={guest.position}
            skill={guest.skill}
            leading={renderPosition()}
          />
        </View>
      ))}
    </>
  );
}

export function PlayerList({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { attendees, waitlist, viewer } = timeslot;
  return (
    <>
      {attendees.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('noPlayers.title')}
          message={
            viewer.joinAction && viewer.state !== 'held' ? t('noPlayers.message') : undefined
          }
        />
      ) : (
        <View role="list" aria-label={t('tabs.players')}>
          {attendees.map((attendee) => (
            <PartyRows key={attendee.userId} attendee={attendee} />
          ))}
        </View>
      )}
      {waitlist.length > 0 && (
        <>
          <SectionHeader title={t('counts.waitlist')} />
          <View role="list" aria-label={t('counts.waitlist')}>
            {waitlist.map((attendee, index) => (
              <PartyRows key={attendee.userId} attendee={attendee} waitlistPosition={index + 1} />
            ))}
          </View>
        </>
      )}
    </>
  );
}
