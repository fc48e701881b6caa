import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SafetyReportItem, SafetyResolution } from '@/shared/api/generated';
import { Badge, BadgeGroup, Button, Card, PlayerRow, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

type SafetyReportCardProps = {
  report: SafetyReportItem;
  onDecide: (resolution: SafetyResolution) => unknown;
};

export function SafetyReportCard({ report, onDecide }: SafetyReportCardProps) {
  const { t } = useTranslation(['safety', 'common']);
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { player, messageText, note, reportCount } = report;
  const name = player.displayName || t('common:formerPlayer');
  const buttonProps = { size: 'small', isDisabled: !isOnline, className: 'grow' } as const;

  return (
    <Card className="gap-3" accessibilityLabel={t('queue.cardLabel', { name })}>
      <PlayerRow
        name={name}
        photoUrl={player.photoUrl}
        subtitle={joinDetails(
          t('queue.reportedBy', { name: report.reporterName || t('common:formerPlayer') }),
          formatRelativeTime(report.createdAt),
        )}
        onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
      />
      <BadgeGroup>
        <Badge label={t(`reasons.${report.reason}`)} color="warning" />
        {reportCount > 1 && (
          <Badge label={t('queue.reportCount', { count: reportCount })} color="error" />
        )}
      </BadgeGroup>
      {messageText !== null && (
        <View className="gap-1 rounded-control bg-control p-3">
          <Text variant="caption" color="secondary">
            {t('queue.reportedMessage')}
          </Text>
          <Text variant="small">{messageText}</Text>
        </View>
      )}
      {note !== null && (
        <Text variant="small" color="secondary">
          {t('queue.note', { note })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          variant="secondary"
          label={t('queue.dismiss')}
          onPress={() => onDecide('dismiss')}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          label={t(messageText === null ? 'decision.profile.action' : 'decision.message.action')}
          onPress={() => onDecide('remove_content')}
        />
        {report.canSuspend && (
          <Button
            {...buttonProps}
            variant="danger"
            label={t('decision.suspend.action')}
            onPress={() => onDecide('suspend')}
          />
        )}
      </View>
    </Card>
  );
}
