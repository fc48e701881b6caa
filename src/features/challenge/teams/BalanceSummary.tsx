import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengePlayer } from '@/shared/api/generated';
import { Badge, Notice, Text } from '@/shared/components';

import { getSkillSpread } from '../balance/costs';

const MAX_BALANCED_SPREAD = 2;

type BalanceSummaryProps = {
  teams: ChallengePlayer[][];
  /** The spread that auto-balance reached with these players. */
  balancedSpread: number;
};

export function BalanceSummary({ teams, balancedSpread }: BalanceSummaryProps) {
  const { t } = useTranslation('challenge');
  const spread = getSkillSpread(teams);
  const sizes = teams.map((team) => team.length);
  const hasEvenSizes = Math.max(...sizes) - Math.min(...sizes) <= 1;
  const isBalanced = hasEvenSizes && spread <= MAX_BALANCED_SPREAD;
  const isClosest = hasEvenSizes && !isBalanced && spread <= balancedSpread;
  return (
    <View className="gap-3">
      <View className="min-h-10 flex-row items-center gap-3">
        <Text variant="small" color="secondary" className="flex-1">
          {t('teams.hint')}
        </Text>
        {isBalanced && <Badge label={t('teams.balanced')} color="success" icon="checkmark" />}
        {!isBalanced && !isClosest && (
          <Badge label={t('teams.uneven')} color="warning" icon="alert" />
        )}
      </View>
      {isClosest && <Notice message={t('teams.closestMessage')} />}
    </View>
  );
}
