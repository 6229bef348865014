import type { ScreenMap } from '../types';

export type AlertRoutes = {
  Alerts: undefined;
  ExpiringBatches: undefined;
};

export const alertScreens: ScreenMap<AlertRoutes> = {};

export type HomeTabParams = undefined;

export { View as HomeTabScreen } from 'react-native';
