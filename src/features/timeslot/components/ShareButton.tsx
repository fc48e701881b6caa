import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useGameTitle } from '@/features/games';
import type { TimeslotDetail } from '@/shared/api/generated';
import { IconButton, showError } from '@/shared/components';
import { useFormatters } from '@/shared/format';

export function ShareButton({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation(['timeslot', 'common']);
  const { share } = useAdapters();
  const { formatShortDate, formatTime } = useFormatters();
  const title = useGameTitle(timeslot);
  // The message is read later, so it names the date and not "Today".
  const message = t('shareMessage', {
    title,
    venue: timeslot.venue.name,
    date: formatShortDate(timeslot.start),
    time: formatTime(timeslot.start),
  });
  return (
    <IconButton
      icon="share-outline"
      variant="overlay"
      label={t('common:actions.share')}
      onPress={() => void share.shareText({ message, url: timeslot.shareUrl }).catch(showError)}
    />
  );
}
