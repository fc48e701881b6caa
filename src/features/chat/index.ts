import type { Feature } from '@/shared/navigation';

import { GameChatScreen } from './screens/GameChatScreen';

export { ChatPanel } from './components/ChatPanel';
export { UnreadMessagesBadge } from './components/UnreadMessagesBadge';
export { useUnreadMessageCount } from './hooks/useUnreadMessageCount';

export type ChatRoutes = {
  GameChat: { timeslotId: string };
};

export const chatFeature: Feature = {
  screens: { GameChat: { component: GameChatScreen, path: 'games/:timeslotId/chat' } },
};
