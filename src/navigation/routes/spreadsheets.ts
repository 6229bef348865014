import type { ExportKind } from '@/hooks/spreadsheets/useExportSharing';
import { ExportRecordsScreen } from '@/screens/spreadsheets/ExportRecordsScreen';
import { ImportProductsScreen } from '@/screens/spreadsheets/ImportProductsScreen';

import type { ScreenMap } from '../types';

export type SpreadsheetRoutes = {
  ImportProducts: undefined;
  ExportRecords: { kind: ExportKind } | undefined;
};

export const spreadsheetScreens: ScreenMap<SpreadsheetRoutes> = {
  ImportProducts: ImportProductsScreen,
  ExportRecords: ExportRecordsScreen,
};
