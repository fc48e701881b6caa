import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchOutcome } from '@/shared/api/generated';
import { Badge, Card, Text } from '@/shared/components';

const OUTCOME_COLORS = { win: 'success', draw: 'secondary', loss: 'error' } as const;

export function RecentForm({ outcomes }: { outcomes: MatchOutcome[] }) {
  const { t } = useTranslation('players');
  const summary = outcomes.map((outcome) => t(`outcome.${outcome}`)).join(', ') || t('noMatches');
  return (
    <Card>
      <View
        accessible
        aria-label={`${t('recentForm')}: ${summary}`}
        className="min-h-6 flex-row flex-wrap items-center justify-between gap-2"
      >
        <Text variant="small" weight="semibold">
          {t('recentForm')}
        </Text>
        {outcomes.length === 0 ? (
          <Text variant="small" color="secondary">
            {t('noMatches')}
          </Text>
        ) : (
          <View className="flex-row gap-1.5">
            {outcomes.map((outcome, index) => (
              <Badge
                key={index}
                label={t(`outcomeShort.${outcome}`)}
                color={OUTCOME_COLORS[outcome]}
              />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
