import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TimeslotDetail } from '@/shared/api/generated';
import {
  Card,
  Divider,
  IconTile,
  ListRow,
  Sheet,
  showError,
  Text,
  type IconName,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { organizeApi } from '../api';
import { useWeekdayNames } from '../weekdays';
import { CancelSheet } from './CancelSheet';

type ActionTileProps = {
  icon: IconName;
  name: 'edit' | 'bookings' | 'copy' | 'cancel';
  isDisabled?: boolean;
  onPress: () => void;
};

function ActionTile({ icon, name, isDisabled = false, onPress }: ActionTileProps) {
  const { t } = useTranslation('organize');
  const iconColor = name === 'cancel' ? 'errorText' : 'lime';
  return (
    <Pressable
      role="button"
      aria-label={t(`actions.${name}.label`)}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 py-2 active:opacity-70"
    >
      <IconTile icon={icon} color={isDisabled ? 'disabled' : iconColor} />
      <Text variant="caption" weight="medium" color={isDisabled ? 'secondary' : 'primary'}>
        {t(`actions.${name}.caption`)}
      </Text>
    </Pressable>
  );
}

function OrganizerCard({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('organize');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatWeekdays } = useWeekdayNames();
  const [openSheet, setOpenSheet] = useState<'edit' | 'cancel' | null>(null);
  const { id: timeslotId, viewer } = timeslot;
  const query = organizeApi.useGetTimeslotManagementQuery({ timeslotId });
  const management = query.currentData;
  const series = management?.series;

  function editTimeslot(): void {
    setOpenSheet(null);
    navigation.navigate('EditTimeslot', { timeslotId });
  }

  function editFollowing(seriesId: string): void {
    setOpenSheet(null);
    navigation.navigate('EditSeries', { seriesId, fromTimeslotId: timeslotId });
  }

  async function openCancelSheet(): Promise<void> {
    // The sheet quotes the refund, which must not be a cached amount.
    const { error } = await query.refetch();
    if (error) showError(error);
    else setOpenSheet('cancel');
  }

  return (
    <Card padding="rows">
      <View role="toolbar" aria-label={t('actions.title')} className="-mx-2 flex-row">
        {viewer.canEdit && (
          <ActionTile
            name="edit"
            icon="create-outline"
            isDisabled={!isOnline}
            onPress={series ? () => setOpenSheet('edit') : editTimeslot}
          />
        )}
        <ActionTile
          name="bookings"
          icon="people-outline"
          onPress={() => navigation.navigate('TimeslotBookings', { timeslotId })}
        />
        <ActionTile
          name="copy"
          icon="copy-outline"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CreateTimeslot', { copyFromTimeslotId: timeslotId })}
        />
        {viewer.canCancel && (
          <ActionTile
            name="cancel"
            icon="close-circle-outline"
            isDisabled={!isOnline}
            onPress={openCancelSheet}
          />
        )}
      </View>
      {series && (
        <>
          <View className="py-1">
            <Divider />
          </View>
          <ListRow
            icon="repeat"
            title={t('series.repeats')}
            subtitle={formatWeekdays(series.weekdays)}
            onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
          />
          <Sheet
            isOpen={openSheet === 'edit'}
            onClose={() => setOpenSheet(null)}
            title={t('editScope.title')}
          >
            <View>
              <ListRow icon="football-outline" title={t('editScope.one')} onPress={editTimeslot} />
              <ListRow
                icon="repeat"
                title={t('editScope.following')}
                onPress={() => editFollowing(series.id)}
              />
            </View>
          </Sheet>
        </>
      )}
      {management && (
        <CancelSheet
          timeslot={timeslot}
          management={management}
          isOpen={openSheet === 'cancel'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}

/** Edit, bookings, copy and cancel for Timeslot detail. Renders nothing for other players. */
export function OrganizerActions({ timeslot }: { timeslot: TimeslotDetail }) {
  return timeslot.viewer.canManage ? <OrganizerCard timeslot={timeslot} /> : null;
}
