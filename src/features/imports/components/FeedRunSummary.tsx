import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedRun } from '@/shared/api/generated';
import { Icon, Notice, Text } from '@/shared/components';

const COUNT_NAMES = ['added', 'updated', 'cancelled', 'skipped'] as const;

export function FeedRunSummary({ run }: { run: FeedRun }) {
  const { t } = useTranslation('imports');
  if (run.errorCode) {
    return <Notice tone="error" message={`${t(`failure.${run.errorCode}`)} ${t('dataKept')}`} />;
  }
  const counts = {
    added: run.addedCount,
    updated: run.updatedCount,
    cancelled: run.cancelledCount,
    skipped: run.skipped.reduce((total, { count }) => total + count, 0),
  };
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2 rounded-control bg-screen p-3">
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible aria-label={`${t(`counts.${name}`)}: ${counts[name]}`}>
            <Text variant="heading" color={counts[name] > 0 ? undefined : 'secondary'} isTabular>
              {counts[name]}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`counts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {run.skipped.map(({ reason, count, sampleTitles }) => (
        <View key={reason} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="alert-circle-outline" size={16} color="warning" />
          </View>
          <View className="flex-1">
            <Text variant="small" color="warning">
              {t('skippedBecause', { count, reason: t(`skipReason.${reason}`) })}
            </Text>
            {sampleTitles.length > 0 && (
              <Text variant="small" color="secondary">
                {sampleTitles.join(' · ')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </>
  );
}
