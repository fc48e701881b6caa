import type { TimeslotKind } from '@/shared/api/generated';
import type { Feature } from '@/shared/navigation';

import { CreateTimeslotScreen } from './screens/CreateTimeslotScreen';
import { EditSeriesScreen } from './screens/EditSeriesScreen';
import { EditTimeslotScreen } from './screens/EditTimeslotScreen';
import { SeriesDetailScreen } from './screens/SeriesDetailScreen';
import { TimeslotBookingsScreen } from './screens/TimeslotBookingsScreen';

export { BookingList } from './components/BookingList';
export { OrganizerActions } from './components/OrganizerActions';
export { SeriesRow } from './components/SeriesRow';
export { useWeekdayNames } from './weekdays';

export type OrganizeRoutes = {
  CreateTimeslot:
    | {
        kind?: TimeslotKind;
        venueId?: string;
        copyFromTimeslotId?: string;
        isRepeating?: boolean;
      }
    | undefined;
  EditTimeslot: { timeslotId: string };
  TimeslotBookings: { timeslotId: string };
  SeriesDetail: { seriesId: string };
  EditSeries: { seriesId: string; fromTimeslotId?: string };
};

export const organizeFeature: Feature = {
  screens: {
    CreateTimeslot: {
      component: CreateTimeslotScreen,
      path: 'new-game',
      parse: { isRepeating: (value) => value === 'true' },
      isModal: true,
    },
    EditTimeslot: { component: EditTimeslotScreen, path: 'games/:timeslotId/edit', isModal: true },
    TimeslotBookings: { component: TimeslotBookingsScreen, path: 'games/:timeslotId/bookings' },
    SeriesDetail: { component: SeriesDetailScreen, path: 'series/:seriesId' },
    EditSeries: { component: EditSeriesScreen, path: 'series/:seriesId/edit', isModal: true },
  },
};
