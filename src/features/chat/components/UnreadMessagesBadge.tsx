import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components';

import { useUnreadMessageCount, type ChatGame } from '../hooks/useUnreadMessageCount';

export function UnreadMessagesBadge({ game }: { game: ChatGame }) {
  const { t } = useTranslation('chat');
  const count = useUnreadMessageCount(game);
  return count > 0 ? <Badge icon="chatbubble" color="cyan" label={t('unread', { count })} /> : null;
}
