import type { Feature } from '@/shared/navigation';

import { ManagerDashboardScreen } from './screens/ManagerDashboardScreen';

export { ManageVenuesRow } from './components/ManageVenuesRow';

export type ManagerRoutes = {
  ManagerDashboard: { venueId?: string } | undefined;
};

export const managerFeature: Feature = {
  screens: { ManagerDashboard: { component: ManagerDashboardScreen, path: 'manage' } },
};
