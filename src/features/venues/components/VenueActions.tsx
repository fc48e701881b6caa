import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { VenueDetail } from '@/shared/api/generated';
import { Button, showError } from '@/shared/components';
import { getDirectionsUrl } from '@/shared/directions';

import { ReportVenueSheet } from './ReportVenueSheet';

export function VenueActions({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  const { linking } = useAdapters();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const buttonProps = { variant: 'secondary', size: 'small', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label={t('directions')}
        icon="navigate-outline"
        onPress={() => linking.openUrl(getDirectionsUrl(venue)).catch(showError)}
      />
      {venue.viewer.canCreateTimeslot && (
        <Button
          {...buttonProps}
          label={t('report.title')}
          icon="flag-outline"
          onPress={() => setIsReportSheetOpen(true)}
        />
      )}
      <ReportVenueSheet
        venueId={venue.id}
        isOpen={isReportSheetOpen}
        onClose={() => setIsReportSheetOpen(false)}
      />
    </View>
  );
}
