import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { BareInput, DiscardChangesGuard, Footer, Icon, showError } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useAppDispatch, useIsOnline } from '@/state';

import { addCachedMessage, useCreateMessageMutation } from '../api';

const MAX_MESSAGE_LENGTH = 1000;
const INPUT_STYLE = { maxHeight: 120 };

type MessageComposerProps = { timeslotId: string; isOrganizer: boolean; autoFocus: boolean };

export function MessageComposer({ timeslotId, isOrganizer, autoFocus }: MessageComposerProps) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const [createMessage, { isLoading: isSending }] = useCreateMessageMutation();
  const text = draft.trim();
  const excessLength = [...text].length - MAX_MESSAGE_LENGTH;
  const canSend = isOnline && text !== '' && excessLength <= 0 && !isSending;

  async function sendMessage() {
    setDraft('');
    const { data, error } = await createMessage({ timeslotId, messageCreation: { text } });
    if (data) {
      dispatch(addCachedMessage(data));
      return;
    }
    setDraft((laterDraft) => (laterDraft ? `${text}\n${laterDraft}` : text));
    showError(error);
  }

  function getNote(): string | null {
    if (!isOnline) return t('composer.offline');
    if (excessLength > 0) return t('composer.tooLong', { count: excessLength });
    return isOrganizer && text !== '' ? t('composer.organizerNote') : null;
  }

  return (
    <Footer note={getNote()}>
      <View className="flex-1 flex-row rounded-3xl bg-control px-4">
        <BareInput
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={draft}
          onChangeText={setDraft}
          multiline
          autoFocus={autoFocus}
          style={INPUT_STYLE}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('composer.send')}
        disabled={!canSend}
        onPress={sendMessage}
        className={`h-control w-control items-center justify-center self-end rounded-full active:opacity-70 ${canSend ? 'bg-lime' : 'bg-control'}`}
      >
        {isSending ? (
          <ActivityIndicator color={colors.lime} />
        ) : (
          <Icon name="arrow-up" size={22} color={canSend ? 'onAccent' : 'secondary'} />
        )}
      </Pressable>
      <DiscardChangesGuard hasChanges={text !== ''} />
    </Footer>
  );
}
