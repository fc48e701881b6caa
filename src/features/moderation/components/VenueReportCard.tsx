import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenVenueReport } from '@/shared/api/generated';
import { Badge, BadgeGroup, Button, Card, showMutationResult, Text } from '@/shared/components';
import { joinDetails, useFormatters } from '@/shared/format';
import { useIsOnline } from '@/state';

import { moderationApi } from '../api';
import { VenueHeading } from './VenueHeading';

export function VenueReportCard({ report }: { report: OpenVenueReport }) {
  const { t } = useTranslation(['moderation', 'venues', 'common']);
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [resolveVenueReport] = moderationApi.useResolveVenueReportMutation();
  const { venue } = report;
  const details = joinDetails(
    t('byPlayer', { name: report.reporterName || t('common:formerPlayer') }),
    formatRelativeTime(report.createdAt),
  );
  const openVenue = () => navigation.navigate('ModerateVenue', { venueId: venue.id });
  return (
    <Card padding="compact" accessibilityLabel={venue.name} className="gap-3">
      <VenueHeading venue={venue} details={details} onPress={openVenue} />
      <View className="gap-2 rounded-control bg-screen p-3">
        <BadgeGroup>
          <Badge
            icon="flag"
            color="orange"
            label={t(`venues:report.category.${report.category}`)}
          />
        </BadgeGroup>
        {report.reason !== '' && <Text variant="small">{report.reason}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('reports.fix')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={openVenue}
        />
        <Button
          label={t('reports.resolve')}
          size="small"
          className="grow"
          isDisabled={!isOnline}
          onPress={() =>
            showMutationResult(resolveVenueReport({ reportId: report.id }), t('reports.resolved'))
          }
        />
      </View>
    </Card>
  );
}
