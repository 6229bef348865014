import type { ScreenMap } from '../types';

export type OrderRoutes = {
  Orders: { filter?: 'open' } | undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { orderId?: string } | undefined;
};

export const orderScreens: ScreenMap<OrderRoutes> = {};

export type OrdersTabParams = undefined;

export { View as OrdersTabScreen } from 'react-native';
