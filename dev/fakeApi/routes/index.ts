import type { FakeRoute } from '../route';
import { accountRoutes } from './accounts';
import { alertRoutes } from './alerts';
import { deliveryNoteRoutes } from './deliveryNotes';
import { orderRoutes } from './orders';
import { productRoutes } from './products';
import { scanRoutes } from './scan';
import { stockRoutes } from './stock';
import { supplierRoutes } from './suppliers';

export const ROUTES: FakeRoute[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...deliveryNoteRoutes,
  ...orderRoutes,
  ...productRoutes,
  ...scanRoutes,
  ...stockRoutes,
  ...supplierRoutes,
];
