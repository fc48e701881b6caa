import { useTranslation } from 'react-i18next';

import type { PagedQueryResult } from '@/shared/api';
import type { RestrictedPlayer, RestrictedPlayerPage } from '@/shared/api/generated';
import {
  Button,
  Card,
  EmptyState,
  Header,
  PagedList,
  PlayerRow,
  Screen,
  showMutationResult,
  StaleDataNotice,
} from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { useIsCompact } from '@/shared/hooks';
import { useIsOnline } from '@/state';

type RestrictedPlayerListProps = {
  /** Selects the texts. */
  restriction: 'blocked' | 'suspended';
  query: PagedQueryResult<RestrictedPlayerPage>;
  liftRestriction: (args: { userId: string }) => Promise<{ error?: unknown }>;
};

export function RestrictedPlayerList({
  restriction,
  query,
  liftRestriction,
}: RestrictedPlayerListProps) {
  const { t } = useTranslation(['safety', 'common']);
  const { formatFullDate } = useFormatters();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();

  function renderPlayer({ item: player }: { item: RestrictedPlayer }) {
    const name = player.displayName || t('common:formerPlayer');
    function liftPlayerRestriction() {
      return showMutationResult(
        liftRestriction({ userId: player.id }),
        t(`${restriction}.lifted`, { name }),
      );
    }
    const liftButton = (
      <Button
        size="small"
        variant="secondary"
        label={t(`${restriction}.lift`)}
        accessibilityLabel={`${t(`${restriction}.lift`)} ${name}`}
        isDisabled={!isOnline}
        onPress={liftPlayerRestriction}
      />
    );
    return (
      <Card key={player.id} padding="compact" className="gap-2">
        <PlayerRow
          name={name}
          photoUrl={player.photoUrl}
          subtitle={t('since', { date: formatFullDate(new Date(player.restrictedAt)) })}
          trailing={!isCompact && liftButton}
        />
        {isCompact && liftButton}
      </Card>
    );
  }

  return (
    <Screen header={<Header title={t(`${restriction}.title`)} />} isScrollable={false}>
      <PagedList
        items={query.items}
        query={query}
        keyExtractor={(player) => player.id}
        renderItem={renderPlayer}
        header={<StaleDataNotice query={query} isOnline={isOnline} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`${restriction}.emptyTitle`)}
            message={t(`${restriction}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
