import type { Feature } from '@/shared/navigation';

export type OrganizeRoutes = {
  CreateTimeslot:
    | {
        kind?: 'pickup' | 'sub_needed' | 'tournament';
        venueId?: string;
        copyFromTimeslotId?: string;
        isRepeating?: boolean;
      }
    | undefined;
  EditTimeslot: { timeslotId: string };
};

export const organizeFeature: Feature = {};
