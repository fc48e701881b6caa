import { useTranslation } from 'react-i18next';

import { GameRowsCard } from '@/features/games';
import { Card, Header, Screen, StaleDataNotice } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { organizeApi } from '../api';
import { BookingList } from '../components/BookingList';

export function TimeslotBookingsScreen({ route }: ScreenProps<'TimeslotBookings'>) {
  const { t } = useTranslation('organize');
  const isOnline = useIsOnline();
  const { timeslotId } = route.params;
  const query = organizeApi.useListBookingsQuery({ timeslotId });
  const { currentData: timeslot } = organizeApi.useGetTimeslotQuery({ timeslotId });
  return (
    <Screen header={<Header title={t('bookings.title')} />} onRefresh={query.refetch}>
      <StaleDataNotice query={query} isOnline={isOnline} />
      {timeslot && <GameRowsCard games={[timeslot]} />}
      <Card padding="rows">
        <BookingList timeslotId={timeslotId} />
      </Card>
    </Screen>
  );
}
