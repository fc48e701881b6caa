import { useTranslation } from 'react-i18next';

import { usePendingVenuePages, useVenueClaimPages, useVenueReportPages } from '../api';
import { PendingVenueCard } from '../components/PendingVenueCard';
import { VenueClaimCard } from '../components/VenueClaimCard';
import { VenueReportCard } from '../components/VenueReportCard';
import { QueueList } from './QueueList';

// Each pending venue's card holds a map.
const PENDING_PAGE_SIZE = 10;

export function PendingVenuesTab() {
  const { t } = useTranslation('moderation');
  const query = usePendingVenuePages({ limit: PENDING_PAGE_SIZE });
  return (
    <QueueList
      query={query}
      emptyIcon="map-outline"
      emptyMessage={t('pending.empty')}
      renderCard={(venue) => <PendingVenueCard venue={venue} />}
    />
  );
}

export function VenueReportsTab() {
  const { t } = useTranslation('moderation');
  const query = useVenueReportPages({});
  return (
    <QueueList
      query={query}
      emptyIcon="flag-outline"
      emptyMessage={t('reports.empty')}
      renderCard={(report) => <VenueReportCard report={report} />}
    />
  );
}

export function VenueClaimsTab() {
  const { t } = useTranslation('moderation');
  const query = useVenueClaimPages({});
  return (
    <QueueList
      query={query}
      emptyIcon="checkmark-circle-outline"
      emptyMessage={t('claims.empty')}
      renderCard={(claim) => <VenueClaimCard claim={claim} />}
    />
  );
}
