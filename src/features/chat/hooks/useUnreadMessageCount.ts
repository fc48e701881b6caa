import type { TimeslotCard } from '@/shared/api/generated';

import { useListUnreadChatsQuery } from '../api';
import { useChatUpdates } from './useChatUpdates';

export type ChatGame = Pick<TimeslotCard, 'id' | 'viewer'>;

export function isChatMember({ viewer }: ChatGame): boolean {
  return (
    viewer.isOrganizer ||
    viewer.isOffer ||
    viewer.state === 'going' ||
    viewer.state === 'waitlisted'
  );
}

export function useUnreadMessageCount(game: ChatGame): number {
  const isMember = isChatMember(game);
  useChatUpdates(game.id, isMember);
  const { unreadCount } = useListUnreadChatsQuery(undefined, {
    skip: !isMember,
    selectFromResult: ({ currentData }) => ({
      unreadCount: currentData?.items.find((chat) => chat.timeslotId === game.id)?.unreadCount ?? 0,
    }),
  });
  return unreadCount;
}
