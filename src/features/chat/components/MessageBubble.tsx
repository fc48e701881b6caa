import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ChatMessage } from '@/shared/api/generated';
import { Avatar, Badge, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import { getTint } from '@/shared/theme';
import { useSession } from '@/state';

const AVATAR_SIZE = 32;
const OWN_BUBBLE_STYLE = { backgroundColor: getTint('lime', 0.16) };

type MessageBubbleProps = {
  message: ChatMessage;
  /** The message above it. */
  previousMessage: ChatMessage | undefined;
  onPress: (message: ChatMessage) => void;
};

export function MessageBubble({ message, previousMessage, onPress }: MessageBubbleProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { formatLongDay, formatTime } = useFormatters();
  const isOwn = message.senderId === useSession()?.userId;
  const sentAt = new Date(message.createdAt);
  const isNewDay =
    !previousMessage ||
    new Date(previousMessage.createdAt).toDateString() !== sentAt.toDateString();
  const isNewSender = isNewDay || previousMessage.senderId !== message.senderId;
  const senderName = isOwn ? t('you') : message.senderName || t('common:formerPlayer');

  return (
    <View className={isNewSender ? 'pt-3' : 'pt-1'}>
      {isNewDay && (
        <Text variant="caption" weight="semibold" color="secondary" className="pb-3 text-center">
          {formatLongDay(sentAt)}
        </Text>
      )}
      <View className={`flex-row gap-2 ${isOwn ? 'justify-end pl-12' : 'pr-6'}`}>
        {!isOwn && (
          <View style={{ width: AVATAR_SIZE }}>
            {isNewSender && (
              <Avatar name={senderName} photoUrl={message.senderPhotoUrl} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Pressable
          role="button"
          aria-label={`${senderName}, ${formatTime(sentAt)}: ${message.text}`}
          accessibilityHint={t('messageHint')}
          onPress={() => onPress(message)}
          onLongPress={() => onPress(message)}
          className="min-h-touch shrink justify-center gap-0.5 rounded-2xl bg-card px-3 py-2 active:opacity-70"
          style={isOwn ? OWN_BUBBLE_STYLE : undefined}
        >
          {isNewSender && !isOwn && (
            <View className="flex-row items-center gap-2">
              <Text variant="small" weight="semibold" numberOfLines={1} className="shrink">
                {senderName}
              </Text>
              {message.isFromOrganizer && <Badge label={t('organizer')} color="lime" />}
            </View>
          )}
          <View className="flex-row flex-wrap items-end justify-end gap-x-2">
            <Text className="max-w-full shrink grow">{message.text}</Text>
            <Text variant="caption" color="secondary" isTabular className="pb-0.5">
              {formatTime(sentAt)}
            </Text>
          </View>
        </Pressable>
      </View>
    </View>
  );
}
