import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { ExpiringBatchesScreen } from '@/screens/alerts/ExpiringBatchesScreen';

import type { ScreenMap } from '../types';

export type AlertRoutes = {
  Alerts: undefined;
  ExpiringBatches: undefined;
};

export const alertScreens: ScreenMap<AlertRoutes> = {
  Alerts: AlertsScreen,
  ExpiringBatches: ExpiringBatchesScreen,
};

export type HomeTabParams = undefined;

export { HomeScreen as HomeTabScreen } from '@/screens/home/HomeScreen';
