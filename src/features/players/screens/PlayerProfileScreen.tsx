import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetySheet } from '@/features/safety';
import { hasErrorCode } from '@/shared/api';
import {
  EmptyState,
  Header,
  IconButton,
  Notice,
  QueryPlaceholder,
  Screen,
  StaleDataNotice,
  Text,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline, useSession } from '@/state';

import { useGetPlayerQuery } from '../api';
import { PlayerIdentity } from '../components/PlayerIdentity';
import { RecordSummary } from '../components/RecordSummary';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>) {
  const { userId } = route.params;
  const { t } = useTranslation('players');
  const isOnline = useIsOnline();
  const isOwn = useSession()?.userId === userId;
  const query = useGetPlayerQuery({ userId });
  const player = query.currentData;
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  if (['player_not_found', 'validation_failed'].some((code) => hasErrorCode(query.error, code))) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <EmptyState
          icon="person-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
        />
      </Screen>
    );
  }

  const safetyButton = player && !isOwn && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('reportOrBlock')}
      onPress={() => setIsSafetySheetOpen(true)}
    />
  );

  return (
    <Screen
      header={<Header title={t('title')} trailing={safetyButton} />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} isOnline={isOnline} />
      {player ? (
        <>
          <PlayerIdentity player={player} />
          {player.isBlocked && <Notice icon="ban-outline" message={t('blocked')} />}
          <RecordSummary player={player} />
          <Text variant="caption" color="secondary" className="px-4 text-center">
            {player.checkInGameCount > 0
              ? t('turnUpBasis', { count: player.checkInGameCount })
              : t('noCheckIns')}
          </Text>
          <SafetySheet
            target={isSafetySheetOpen ? { userId, displayName: player.displayName } : null}
            onClose={() => setIsSafetySheetOpen(false)}
          />
        </>
      ) : (
        <QueryPlaceholder query={query} errorTitle={t('loadFailed')} />
      )}
    </Screen>
  );
}
