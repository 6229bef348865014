import type { ScreenMap } from '../types';

export type SpreadsheetRoutes = {
  ImportProducts: undefined;
  ExportRecords: undefined;
};

export const spreadsheetScreens: ScreenMap<SpreadsheetRoutes> = {};
