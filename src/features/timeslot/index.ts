import type { Feature } from '@/shared/navigation';

export type TimeslotRoutes = {
  TimeslotDetail: { timeslotId: string };
};

export const timeslotFeature: Feature = {};
