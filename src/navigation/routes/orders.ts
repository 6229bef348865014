import type { OrderFilter } from '@/models/orders';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrderEditorScreen } from '@/screens/orders/OrderEditorScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';

import type { ScreenMap } from '../types';

export type OrdersTabParams = { filter?: OrderFilter; unassignedProductCount?: number } | undefined;

export type OrderRoutes = {
  Orders: OrdersTabParams;
  OrderDetail: { orderId: string };
  OrderEditor: { orderId?: string } | undefined;
};

export const orderScreens: ScreenMap<OrderRoutes> = {
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
  OrderEditor: OrderEditorScreen,
};

export { OrdersScreen as OrdersTabScreen };
