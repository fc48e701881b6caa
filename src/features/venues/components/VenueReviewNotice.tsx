import { useTranslation } from 'react-i18next';

import type { VenueDetail } from '@/shared/api/generated';
import { Notice } from '@/shared/components';

/** Says why a venue is not on the public map. */
export function VenueReviewNotice({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  if (venue.status === 'pending') {
    const message = t(venue.viewer.canModerate ? 'review.pendingForModerator' : 'review.pending');
    return <Notice tone="warning" icon="time-outline" message={message} />;
  }
  if (venue.status === 'rejected') {
    return (
      <Notice tone="error" message={t('review.rejected', { reason: venue.rejectionReason })} />
    );
  }
  return null;
}
