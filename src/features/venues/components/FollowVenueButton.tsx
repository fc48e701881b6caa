import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { VenueDetail } from '@/shared/api/generated';
import { IconButton, showError, showSuccess } from '@/shared/components';

import { venuesApi } from '../api';

export function FollowVenueButton({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('venues');
  const { haptics } = useAdapters();
  const [followVenue, follow] = venuesApi.useFollowVenueMutation();
  const [unfollowVenue, unfollow] = venuesApi.useUnfollowVenueMutation();
  const { isFollowing } = venue.viewer;

  async function toggleFollow() {
    if (follow.isLoading || unfollow.isLoading) return;
    haptics.playSelection();
    const { error } = await (isFollowing ? unfollowVenue : followVenue)({ venueId: venue.id });
    if (error) showError(error);
    else if (!isFollowing) showSuccess(t('follow.done'));
  }

  return (
    <IconButton
      variant="overlay"
      icon={isFollowing ? 'heart' : 'heart-outline'}
      color={isFollowing ? 'lime' : 'primary'}
      label={t(isFollowing ? 'follow.stop' : 'follow.start')}
      onPress={toggleFollow}
    />
  );
}
