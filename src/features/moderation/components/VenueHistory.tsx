import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VenueActionEntry } from '@/shared/api/generated';
import { Card, SectionHeader, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';

export function VenueHistory({ actions }: { actions: VenueActionEntry[] }) {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatFullDate, formatTime } = useFormatters();
  if (actions.length === 0) return null;
  const formerPlayer = t('common:formerPlayer');
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <Card className="gap-4">
        {actions.map(({ id, kind, moderatorName, subjectName, note, createdAt }, index) => (
          <View key={id} className="flex-row gap-3">
            <View
              className={`mt-1.5 h-2 w-2 rounded-full ${index === 0 ? 'bg-lime' : 'bg-track'}`}
            />
            <View className="flex-1 gap-0.5">
              <Text variant="small" weight="semibold">
                {t(`history.${kind}`, { name: subjectName || formerPlayer })}
              </Text>
              {note && <Text variant="small">{note}</Text>}
              <Text variant="caption" color="secondary">
                {joinDetails(
                  moderatorName || formerPlayer,
                  formatFullDate(new Date(createdAt)),
                  formatTime(new Date(createdAt)),
                )}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
