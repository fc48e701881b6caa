import type { Feature } from '@/shared/navigation';

import { AddFeedScreen, EditFeedScreen } from './screens/FeedScreens';

export { ImportTab } from './components/ImportTab';

export type ImportsRoutes = {
  AddFeed: undefined;
  EditFeed: { feedId: string };
};

export const importsFeature: Feature = {
  screens: {
    AddFeed: { component: AddFeedScreen, path: 'moderation/feeds/new', isModal: true },
    EditFeed: { component: EditFeedScreen, path: 'moderation/feeds/:feedId', isModal: true },
  },
};
