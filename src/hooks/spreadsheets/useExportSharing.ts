import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { useShareDownload } from '@/hooks/core/useShareDownload';
import { XLSX_MIME_TYPE } from '@/models/spreadsheets';
import { SPREADSHEET_TIMEOUT_MS } from '@/services/entities/spreadsheets';

export type ExportKind = 'stock' | 'movements' | 'template';

export interface DateRange {
  start_date: string;
  end_date: string;
}

export function useExportSharing() {
  const { t, i18n } = useTranslation('spreadsheets');
  const today = useToday();
  const { share, isPending } = useShareDownload();

  function shareExport(kind: ExportKind, dateRange?: DateRange) {
    return share({
      url: `/exports/${kind}`,
      params: { language: i18n.language, ...dateRange },
      timeout: SPREADSHEET_TIMEOUT_MS,
      fileName: t(`export.${kind}.fileName`, { today, ...dateRange }),
      mimeType: XLSX_MIME_TYPE,
    });
  }

  return { shareExport, isPending };
}
