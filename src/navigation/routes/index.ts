import { type AlertRoutes, alertScreens } from './alerts';
import { type DeliveryNoteRoutes, deliveryNoteScreens } from './deliveryNotes';
import { type MovementRoutes, movementScreens } from './movements';
import { type OrderRoutes, orderScreens } from './orders';
import { type ProductRoutes, productScreens } from './products';
import { type RecallRoutes, recallScreens } from './recalls';
import { type SettingsRoutes, settingsScreens } from './settings';
import { type SpreadsheetRoutes, spreadsheetScreens } from './spreadsheets';
import { type StockCountRoutes, stockCountScreens } from './stockCounts';
import { type SupplierRoutes, supplierScreens } from './suppliers';
import { type TransferRoutes, transferScreens } from './transfers';

export type FeatureRoutes = ProductRoutes &
  OrderRoutes &
  SupplierRoutes &
  DeliveryNoteRoutes &
  AlertRoutes &
  StockCountRoutes &
  MovementRoutes &
  SpreadsheetRoutes &
  TransferRoutes &
  RecallRoutes &
  SettingsRoutes;

export const featureScreens = {
  ...productScreens,
  ...orderScreens,
  ...supplierScreens,
  ...deliveryNoteScreens,
  ...alertScreens,
  ...stockCountScreens,
  ...movementScreens,
  ...spreadsheetScreens,
  ...transferScreens,
  ...recallScreens,
  ...settingsScreens,
};
