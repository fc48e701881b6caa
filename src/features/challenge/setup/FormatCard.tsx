import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Stepper, Toggle } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';

import type { ChallengeDraft } from './draftSlice';
import { TEAM_COLORS } from './useChallengeDraft';

type FormatCardProps = {
  draft: ChallengeDraft;
  onChange: (changes: Partial<ChallengeDraft>) => void;
};

export function FormatCard({ draft, onChange }: FormatCardProps) {
  const { t } = useTranslation('challenge');
  const cellClass = useIsCompact() ? 'w-full' : 'flex-1';
  return (
    <Card className="gap-3">
      <View className="flex-row items-end gap-3">
        <Stepper
          className="flex-1"
          label={t('setup.teamCount')}
          value={draft.teamCount}
          min={2}
          max={TEAM_COLORS.length}
          onChange={(teamCount) => onChange({ teamCount, lineups: null })}
        />
        <Stepper
          className="flex-1"
          label={t('setup.teamSize')}
          value={draft.teamSize}
          min={1}
          max={30}
          onChange={(teamSize) => onChange({ teamSize })}
        />
      </View>
      <View className="flex-row flex-wrap items-end gap-3">
        <Stepper
          className={cellClass}
          label={t('setup.matchLength')}
          value={draft.matchMinutes}
          min={3}
          max={30}
          formatValue={(count) => t('setup.minutes', { count })}
          onChange={(matchMinutes) => onChange({ matchMinutes })}
        />
        <View className={`pb-0.5 ${cellClass}`}>
          <Toggle
            label={t('setup.playoffs')}
            value={draft.playoffs}
            onChange={(playoffs) => onChange({ playoffs })}
          />
        </View>
      </View>
    </Card>
  );
}
