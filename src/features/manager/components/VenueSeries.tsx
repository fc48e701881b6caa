import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SeriesRow } from '@/features/organize';
import { Card, EmptyState, QueryBoundary, SkeletonCards } from '@/shared/components';

import { managerApi } from '../api';

export function VenueSeries({ venueId }: { venueId: string }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const query = managerApi.useListManagedSeriesQuery({ venueId });
  return (
    <QueryBoundary query={query} skeleton={<SkeletonCards count={1} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="repeat" title={t('noSeries.title')} message={t('noSeries.message')} />
        ) : (
          <Card padding="rows">
            {items.map((series) => (
              <SeriesRow
                key={series.id}
                series={series}
                onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
              />
            ))}
          </Card>
        )
      }
    </QueryBoundary>
  );
}
