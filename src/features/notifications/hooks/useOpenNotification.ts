import { useNavigation } from '@react-navigation/native';

import type { InboxItem } from '@/shared/api/generated';

export type NotificationLink = Pick<InboxItem, 'id' | 'destination' | 'timeslotId' | 'venueId'>;

/** A destination that the server added after this build opens the inbox. */
export function useOpenNotification(): (link: Partial<NotificationLink>) => void {
  const { navigate } = useNavigation();
  return ({ destination, timeslotId, venueId }) => {
    if (destination === 'timeslot' && timeslotId) navigate('TimeslotDetail', { timeslotId });
    else if (destination === 'chat' && timeslotId) navigate('GameChat', { timeslotId });
    else if (destination === 'venue' && venueId) navigate('VenueDetail', { venueId });
    else if (destination === 'payments') navigate('Payments');
    else if (destination === 'payout_account') navigate('PayoutAccount');
    else if (destination === 'manager_dashboard')
      navigate('ManagerDashboard', { venueId: venueId ?? undefined });
    else navigate('Inbox');
  };
}
