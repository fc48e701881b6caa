import { useNavigation } from '@react-navigation/native';

import type { InboxItem } from '@/shared/api/generated';

export type NotificationLink = Pick<InboxItem, 'id' | 'destination' | 'timeslotId' | 'venueId'>;

export function useOpenNotification(): (link: Partial<NotificationLink>) => void {
  const navigation = useNavigation();
  return ({ destination, timeslotId, venueId }) => {
    if (destination === 'timeslot' && timeslotId) {
      navigation.navigate('TimeslotDetail', { timeslotId });
    } else if (destination === 'venue' && venueId) navigation.navigate('VenueDetail', { venueId });
    else if (destination === 'payments') navigation.navigate('Payments');
    else if (destination === 'payout_account') navigation.navigate('PayoutAccount');
    else if (destination === 'manager_dashboard') navigation.navigate('ManagerDashboard');
    else navigation.navigate('Inbox');
  };
}
