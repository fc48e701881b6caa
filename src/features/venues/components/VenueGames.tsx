import { useTranslation } from 'react-i18next';

import { GameRowsCard } from '@/features/games';
import type { PagedQueryResult } from '@/shared/api';
import type { TimeslotPage } from '@/shared/api/generated';
import {
  Button,
  EmptyState,
  QueryBoundary,
  SectionHeader,
  SkeletonCards,
} from '@/shared/components';

export function VenueGames({ query }: { query: PagedQueryResult<TimeslotPage> }) {
  const { t } = useTranslation('venues');
  return (
    <>
      <SectionHeader title={t('games.title')} />
      <QueryBoundary
        query={{ ...query, data: query.items }}
        skeleton={<SkeletonCards count={2} />}
        errorTitle={t('games.loadFailed')}
      >
        {(timeslots) =>
          timeslots.length === 0 ? (
            <EmptyState
              icon="football-outline"
              title={t('games.emptyTitle')}
              message={t('games.emptyMessage')}
            />
          ) : (
            <GameRowsCard games={timeslots} />
          )
        }
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          label={t('games.showMore')}
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
