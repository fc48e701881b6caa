import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAdapters } from '@/adapters';
import type { TimeslotDetail } from '@/shared/api/generated';
import { Icon, showError, Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';
import { useIsOnline } from '@/state';

import { useAddInterestMutation, useRemoveInterestMutation } from '../api';

export function InterestButton({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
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
      {!isCompact && (
        <Text weight="semibold" color={color}>
          {t('actions.interested')}
        </Text>
      )}
    </Pressable>
  );
}
