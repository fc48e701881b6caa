import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useGameTitle } from '@/features/games';
import type { TimeslotDetail } from '@/shared/api/generated';
import { IconButton, showErrorMessage } from '@/shared/components';

export function AddToCalendarButton({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { calendar } = useAdapters();
  const title = useGameTitle(timeslot);

  function addEvent(): void {
    calendar
      .addEvent({
        title,
        start: new Date(timeslot.start),
        end: new Date(timeslot.end),
        location: timeslot.venue.name,
        notes: [timeslot.notes, timeslot.shareUrl].filter(Boolean).join('\n\n'),
      })
      .then(
        (result) => result === 'denied' && showErrorMessage(t('calendar.denied')),
        () => showErrorMessage(t('calendar.failed')),
      );
  }

  return (
    <IconButton
      icon="calendar-outline"
      variant="plain"
      color="secondary"
      label={t('calendar.add')}
      onPress={addEvent}
    />
  );
}
