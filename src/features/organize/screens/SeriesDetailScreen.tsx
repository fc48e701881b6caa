import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GameRowsCard } from '@/features/games';
import { useRefetchOnScreenFocus } from '@/shared/api';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Footer,
  Header,
  ListRow,
  Notice,
  QueryPlaceholder,
  Screen,
  SectionHeader,
  showError,
  showInfo,
  StaleDataNotice,
  Text,
} from '@/shared/components';
import type { TimeslotRow } from '@/shared/api/generated';
import { getLocalDate, useFormatters } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { organizeApi } from '../api';
import { SeriesRow } from '../components/SeriesRow';

function MonthlyGames({ games }: { games: TimeslotRow[] }) {
  const { formatMonth } = useFormatters();
  const getMonth = (game: TimeslotRow) => getLocalDate(game.start).slice(0, 7);
  return [...new Set(games.map(getMonth))].map((month) => (
    <Fragment key={month}>
      <SectionHeader title={formatMonth(`${month}-01`)} />
      <GameRowsCard games={games.filter((game) => getMonth(game) === month)} />
    </Fragment>
  ));
}

export function SeriesDetailScreen({ navigation, route }: ScreenProps<'SeriesDetail'>) {
  const { t } = useTranslation(['organize', 'common']);
  const isOnline = useIsOnline();
  const { seriesId } = route.params;
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const [cancelSeries] = organizeApi.useCancelSeriesMutation();
  const query = organizeApi.useGetSeriesQuery({ seriesId });
  useRefetchOnScreenFocus(query.refetch);
  const series = query.currentData;
  const header = <Header title={t('series.title')} />;

  if (!series) {
    return (
      <Screen header={header}>
        <StaleDataNotice query={query} isOnline={isOnline} />
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  async function endSeries(): Promise<void> {
    const { error } = await cancelSeries({ seriesId, seriesScope: {} });
    if (error) return showError(error);
    setIsEndSheetOpen(false);
    showInfo(t('series.endDone'));
  }

  const { venueId, isEnded } = series;
  const footer = (
    <Footer note={!isOnline && t('common:offline.actionDisabled')}>
      <Button
        label={t('series.end')}
        variant="danger"
        isDisabled={!isOnline}
        onPress={() => setIsEndSheetOpen(true)}
      />
      <Button
        label={t('series.edit')}
        className="flex-1"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('EditSeries', { seriesId })}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={isEnded ? undefined : footer} onRefresh={query.refetch}>
      <StaleDataNotice query={query} isOnline={isOnline} />
      {series.isPaused && <Notice tone="warning" message={t('series.paused')} />}
      <Card padding="rows">
        <SeriesRow series={series} />
        <ListRow
          icon="location-outline"
          title={series.venueName}
          onPress={() => navigation.navigate('VenueDetail', { venueId })}
        />
      </Card>
      {isEnded ? (
        <EmptyState
          icon="repeat"
          title={t('series.endedTitle')}
          message={t('series.endedMessage')}
          action={{
            label: t('series.startNew'),
            isDisabled: !isOnline,
            onPress: () => navigation.navigate('CreateTimeslot', { venueId, isRepeating: true }),
          }}
        />
      ) : (
        <>
          <MonthlyGames games={series.timeslots} />
          <Text variant="caption" color="secondary" className="text-center">
            {t('form.horizon')}
          </Text>
        </>
      )}
      <ConfirmSheet
        isOpen={isEndSheetOpen}
        onClose={() => setIsEndSheetOpen(false)}
        title={t('series.endTitle')}
        message={t('series.endMessage')}
        confirmLabel={t('series.endConfirm')}
        cancelLabel={t('series.keep')}
        onConfirm={endSeries}
        isDestructive
      />
    </Screen>
  );
}
