import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { useAdapters } from '@/adapters';
import type { TimeslotDetail } from '@/shared/api/generated';
import { Icon, showError, Text } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useAddInterestMutation, useRemoveInterestMutation } from '../api';

/** On a narrower window the main action needs the label's space. */
const MIN_LABELLED_WIDTH = 375;

export function InterestButton({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const [addInterest, addition] = useAddInterestMutation();
  const [removeInterest, removal] = useRemoveInterestMutation();
  const isSaving = addition.isLoading || removal.isLoading;
  const isInterested = isSaving ? addition.isLoading : timeslot.viewer.isInterested;
  const enabledColor = isInterested ? 'lime' : 'primary';
  const color = isOnline ? enabledColor : 'secondary';

  function toggleInterest(): void {
    haptics.playSelection();
    const saveInterest = isInterested ? removeInterest : addInterest;
    saveInterest({ timeslotId: timeslot.id }).unwrap().catch(showError);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={t('actions.interested')}
      aria-checked={isInterested}
      disabled={!isOnline || isSaving}
      onPress={toggleInterest}
      className="min-h-control flex-row items-center gap-2 rounded-control bg-control px-3.5 active:opacity-70"
    >
      <Icon name={isInterested ? 'star' : 'star-outline'} size={19} color={color} />
      {width / fontScale >= MIN_LABELLED_WIDTH && (
        <Text weight="semibold" color={color}>
          {t('actions.interested')}
        </Text>
      )}
    </Pressable>
  );
}
