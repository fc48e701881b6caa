import { useTranslation } from 'react-i18next';

import { SafetySheet } from '@/features/safety';
import type { ChatMessage } from '@/shared/api/generated';
import { ConfirmSheet, Notice, showError } from '@/shared/components';
import { useAppDispatch, useIsOnline, useSession } from '@/state';

import { removeCachedMessage, useDeleteMessageMutation } from '../api';

type MessageActionsProps = { message: ChatMessage | null; onClose: () => void };

/** Offers to delete the user's own message, or to report another and block its sender. */
export function MessageActions({ message, onClose }: MessageActionsProps) {
  const { t } = useTranslation(['chat', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const userId = useSession()?.userId;
  const [deleteMessage] = useDeleteMessageMutation();
  const isOwn = message !== null && message.senderId === userId;
  const safetyTarget = message && {
    userId: message.senderId,
    displayName: message.senderName,
    messageId: message.id,
  };

  async function confirmDeletion() {
    if (!message) return;
    const { error } = await deleteMessage({ messageId: message.id });
    if (error) showError(error);
    else dispatch(removeCachedMessage(message));
    onClose();
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOwn}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        isDestructive
        isConfirmDisabled={!isOnline}
        onConfirm={confirmDeletion}
        onClose={onClose}
      >
        {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
      </ConfirmSheet>
      <SafetySheet target={isOwn ? null : safetyTarget} onClose={onClose} />
    </>
  );
}
