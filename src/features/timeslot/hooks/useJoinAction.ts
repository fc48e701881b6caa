import { useNavigation } from '@react-navigation/native';

import { useAdapters } from '@/adapters';
import type { TimeslotDetail } from '@/shared/api/generated';
import { showError } from '@/shared/components';

import { useJoinTimeslotMutation } from '../api';

/** Returns a function that takes the viewer's `joinAction`: join, queue, or open the checkout. */
export function useJoinAction(timeslot: TimeslotDetail): () => Promise<void> {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const [joinTimeslot] = useJoinTimeslotMutation();

  return async () => {
    const timeslotId = timeslot.id;
    if (timeslot.viewer.joinAction === 'pay')
      return navigation.navigate('Checkout', { timeslotId });
    const { error } = await joinTimeslot({ timeslotId, bookingRequest: {} });
    if (error) showError(error);
    else haptics.playNotification('success');
  };
}
