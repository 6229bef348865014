import type { FakeRoute } from '../route';
import { accountRoutes } from './accounts';
import { alertRoutes } from './alerts';
import { deliveryNoteRoutes } from './deliveryNotes';
import { forecastRoutes } from './forecasts';
import { orderRoutes } from './orders';
import { productRoutes } from './products';
import { scanRoutes } from './scan';
import { stockRoutes } from './stock';
import { supplierRoutes } from './suppliers';

export const ROUTES: FakeRoute[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...deliveryNoteRoutes,
  ...forecastRoutes,
  ...orderRoutes,
  ...productRoutes,
  ...scanRoutes,
  ...stockRoutes,
  ...supplierRoutes,
];
