import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryPlaceholder,
  SegmentedControl,
  StaleDataNotice,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { managerApi } from '../api';
import { FillChart } from './FillChart';
import { VenueSeries } from './VenueSeries';
import { WeekBookings } from './WeekBookings';
import { WeekGames } from './WeekGames';
import { WeekMetrics } from './WeekMetrics';

const TABS = ['games', 'bookings', 'repeating'] as const;

export function VenueDashboard({ venueId }: { venueId: string }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('games');
  const [selectedMonday, setSelectedMonday] = useState<string>();
  const weekQuery = managerApi.useGetDashboardQuery({ venueId, date: selectedMonday });
  // `data` is the previous week while another loads; it only keeps the chart's frame in place.
  const { data: lastLoadedWeek, currentData: week } = weekQuery;
  const query = { ...weekQuery, data: week };
  const monday = selectedMonday ?? lastLoadedWeek?.days[0]?.date;
  const placeholder = <QueryPlaceholder query={query} errorTitle={t('weekLoadFailed')} />;

  function renderTab() {
    if (tab === 'repeating') return <VenueSeries venueId={venueId} />;
    if (!week) return placeholder;
    const games = week.timeslots.filter((game) => tab === 'games' || game.status !== 'cancelled');
    if (games.length > 0) {
      return tab === 'games' ? <WeekGames games={games} /> : <WeekBookings games={games} />;
    }
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('noGames.title')}
        message={t('noGames.message')}
        secondaryAction={{
          label: t('addGame'),
          icon: 'add',
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('CreateTimeslot', { venueId }),
        }}
      />
    );
  }

  return (
    <>
      <StaleDataNotice query={query} isOnline={isOnline} />
      {lastLoadedWeek && monday ? (
        <>
          <WeekMetrics dashboard={week} />
          <FillChart
            monday={monday}
            today={lastLoadedWeek.today}
            days={week?.days}
            onChangeWeek={setSelectedMonday}
          />
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {renderTab()}
        </>
      ) : (
        placeholder
      )}
    </>
  );
}
