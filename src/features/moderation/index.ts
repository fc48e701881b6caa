import type { Feature } from '@/shared/navigation';

import { EditVenueScreen } from './screens/EditVenueScreen';
import { ModerateVenueScreen } from './screens/ModerateVenueScreen';
import { ModerationScreen } from './screens/ModerationScreen';

export type ModerationRoutes = {
  Moderation: undefined;
  ModerateVenue: { venueId: string };
  EditVenue: { venueId: string };
};

export const moderationFeature: Feature = {
  screens: {
    Moderation: { component: ModerationScreen, path: 'moderation' },
    ModerateVenue: { component: ModerateVenueScreen, path: 'moderation/venues/:venueId' },
    EditVenue: {
      component: EditVenueScreen,
      path: 'moderation/venues/:venueId/edit',
      isModal: true,
    },
  },
};
