import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxItem, NotificationKind } from '@/shared/api/generated';
import { Card, Icon, IconTile, Text, type IconName } from '@/shared/components';
import { useFormatters } from '@/shared/format';
import type { ColorName } from '@/shared/theme';

import { useOpenNotification } from '../hooks/useOpenNotification';

type Appearance = { icon: IconName; color: ColorName };

const APPEARANCES: Record<NotificationKind, Appearance> = {
  waitlist_promoted: { icon: 'football-outline', color: 'lime' },
  spot_offered: { icon: 'ticket-outline', color: 'lime' },
  offer_expired: { icon: 'hourglass-outline', color: 'secondary' },
  removed_from_game: { icon: 'person-remove-outline', color: 'errorText' },
  game_cancelled: { icon: 'close-circle-outline', color: 'errorText' },
  game_below_minimum: { icon: 'close-circle-outline', color: 'errorText' },
  game_confirmed: { icon: 'checkmark-circle-outline', color: 'success' },
  game_changed: { icon: 'swap-horizontal', color: 'warning' },
  game_reminder: { icon: 'time-outline', color: 'lime' },
  chat_message: { icon: 'chatbubble-outline', color: 'cyan' },
  payment_receipt: { icon: 'receipt-outline', color: 'success' },
  refund_issued: { icon: 'arrow-undo-outline', color: 'cyan' },
  payout_account_activated: { icon: 'wallet-outline', color: 'success' },
  payout_account_rejected: { icon: 'wallet-outline', color: 'errorText' },
  payout_recorded: { icon: 'cash-outline', color: 'success' },
  venue_approved: { icon: 'location-outline', color: 'success' },
  venue_rejected: { icon: 'location-outline', color: 'errorText' },
  venue_merged: { icon: 'git-merge-outline', color: 'cyan' },
  venue_manager_added: { icon: 'business-outline', color: 'cyan' },
  venue_manager_removed: { icon: 'business-outline', color: 'secondary' },
  venue_claim_rejected: { icon: 'business-outline', color: 'errorText' },
  venue_games_transferred: { icon: 'business-outline', color: 'cyan' },
  followed_venue_game: { icon: 'heart-outline', color: 'pink' },
  followed_venue_series: { icon: 'repeat', color: 'pink' },
  content_removed: { icon: 'shield-outline', color: 'warning' },
};

/** For a kind that the server added after this build. */
const DEFAULT_APPEARANCE: Appearance = { icon: 'notifications-outline', color: 'lime' };

export function InboxCard({ item }: { item: InboxItem }) {
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormatters();
  const openNotification = useOpenNotification();
  const isLink = item.destination !== 'inbox';
  return (
    <Card className="flex-row gap-3" onPress={isLink ? () => openNotification(item) : undefined}>
      <IconTile {...(APPEARANCES[item.kind] ?? DEFAULT_APPEARANCE)} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{item.title}</Text>
        <Text variant="small" color={item.isRead ? 'secondary' : 'primary'}>
          {item.body}
        </Text>
        <Text variant="caption" color="secondary" className="mt-1">
          {formatRelativeTime(item.createdAt)}
        </Text>
      </View>
      <View className="-mr-1 w-4 items-center justify-center">
        {!item.isRead && (
          <View
            role="img"
            aria-label={t('unread')}
            className="absolute top-1 h-2 w-2 rounded-full bg-lime"
          />
        )}
        {isLink && <Icon name="chevron-forward" size={18} color="secondary" />}
      </View>
    </Card>
  );
}
