import { useTranslation } from 'react-i18next';

import type { TimeslotCard } from '@/shared/api/generated';
import { Badge } from '@/shared/components';

/** The one fact about the game that matters most to the viewer, if any. */
export function ViewerBadge({ game: { status, viewer } }: { game: TimeslotCard }) {
  const { t } = useTranslation('games');
  if (status === 'cancelled')
    return <Badge label={t('card.cancelled')} color="error" icon="close" />;
  if (status === 'finished') {
    return viewer.state === 'going' ? <Badge label={t('card.played')} icon="checkmark" /> : null;
  }
  if (viewer.state === 'going')
    return <Badge label={t('card.going')} color="success" icon="checkmark" />;
  if (viewer.state === 'held') {
    return (
      <Badge
        label={t(viewer.isOffer ? 'card.offered' : 'card.held')}
        color="warning"
        icon="timer-outline"
      />
    );
  }
  if (viewer.waitlistPosition !== null) {
    const label = t('card.waitlistPosition', { count: viewer.waitlistPosition, ordinal: true });
    return <Badge label={label} color="warning" icon="hourglass-outline" />;
  }
  if (viewer.isOrganizer)
    return <Badge label={t('card.organizing')} color="lime" icon="megaphone-outline" />;
  return viewer.isInterested ? <Badge label={t('card.interested')} icon="star" /> : null;
}
