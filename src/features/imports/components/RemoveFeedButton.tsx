import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedDetail } from '@/shared/api/generated';
import { Button, ConfirmSheet, showError } from '@/shared/components';
import { useIsOnline } from '@/state';

import { importsApi } from '../api';

export function RemoveFeedButton({ feed, onRemoved }: { feed: FeedDetail; onRemoved: () => void }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const [deleteFeed] = importsApi.useDeleteFeedMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishRemoval() {
    setIsConfirming(false);
    onRemoved();
  }

  return (
    <>
      <Button
        label={t('remove.action')}
        variant="danger"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('remove.title', { name: feed.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        onConfirm={() => deleteFeed({ feedId: feed.id }).unwrap().then(finishRemoval, showError)}
        isDestructive
      />
    </>
  );
}
