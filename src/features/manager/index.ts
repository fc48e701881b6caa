import type { Feature } from '@/shared/navigation';

export type ManagerRoutes = {
  ManagerDashboard: undefined;
};

export const managerFeature: Feature = {};
