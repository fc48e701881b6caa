import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlayerProfile } from '@/shared/api/generated';
import { MetricTile } from '@/shared/components';
import { useFormatters } from '@/shared/format';

import { RecentForm } from './RecentForm';

export function RecordSummary({ player }: { player: PlayerProfile }) {
  const { t } = useTranslation('players');
  const { formatPercent } = useFormatters();
  return (
    <>
      <View className="flex-row gap-2">
        <MetricTile icon="football-outline" label={t('games')} value={String(player.gameCount)} />
        <MetricTile
          icon="trophy-outline"
          label={t('bestTeam')}
          value={String(player.bestTeamCount)}
        />
        <MetricTile
          icon="checkmark-done-outline"
          label={t('turnedUp')}
          value={player.turnUpRate === null ? '–' : formatPercent(player.turnUpRate)}
        />
      </View>
      <RecentForm outcomes={player.recentForm} />
    </>
  );
}
