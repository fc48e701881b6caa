import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState, TeamStanding } from '@/shared/api/generated';
import { Card, Icon, Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

import { getStandings } from '../engine';
import { getTeam } from '../selectors';

const ALL_COLUMNS = ['played', 'wins', 'draws', 'losses', 'goalDifference', 'points'] as const;
const COMPACT_COLUMNS = ['played', 'wins', 'goalDifference', 'points'] as const;

type Column = (typeof ALL_COLUMNS)[number];

function formatCell(standing: TeamStanding, column: Column): string {
  if (column !== 'goalDifference') return String(standing[column]);
  const difference = standing.goalsFor - standing.goalsAgainst;
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}

function getCellClass(column: Column): string {
  return column === 'goalDifference' || column === 'points'
    ? 'w-10 text-center'
    : 'w-7 text-center';
}

export function StandingsTable({ state }: { state: ChallengeState }) {
  const { t } = useTranslation('challenge');
  const columns = useIsCompact() ? COMPACT_COLUMNS : ALL_COLUMNS;

  return (
    <Card padding="none" className="py-1.5 pl-4 pr-2.5">
      <View aria-hidden className="flex-row items-center py-2">
        <Text variant="caption" color="secondary" className="flex-1 pl-6">
          {t('table.team')}
        </Text>
        {columns.map((column) => (
          <Text
            key={column}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            className={getCellClass(column)}
          >
            {t(`table.${column}`)}
          </Text>
        ))}
      </View>
      {getStandings(state).map((standing, index) => {
        const { color } = getTeam(state, standing.teamId);
        const team = t(`team.${color}`);
        const { points, played } = standing;
        const goalDifference = formatCell(standing, 'goalDifference');
        return (
          <View
            key={standing.teamId}
            accessible
            role="group"
            aria-label={t('table.row', { rank: index + 1, team, points, played, goalDifference })}
            className="min-h-9 flex-row items-center border-t border-border"
          >
            <Text
              variant="small"
              weight="semibold"
              color={index === 0 && played > 0 ? 'warning' : 'secondary'}
              className="w-6"
            >
              {index + 1}
            </Text>
            <Icon name="shirt" size={16} color={color} />
            <Text variant="small" weight="semibold" numberOfLines={1} className="ml-2 flex-1">
              {team}
            </Text>
            {columns.map((column) => (
              <Text
                key={column}
                variant="small"
                weight={column === 'points' ? 'bold' : 'regular'}
                color={column === 'points' ? 'lime' : 'primary'}
                isTabular
                maxFontSizeMultiplier={1.3}
                className={getCellClass(column)}
              >
                {formatCell(standing, column)}
              </Text>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
