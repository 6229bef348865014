import { useTranslation } from 'react-i18next';

import { useShareDownload } from '@/hooks/core/useShareDownload';
import { XLSX_MIME_TYPE } from '@/models/spreadsheets';

export function useTraceExport(lot: string) {
  const { t, i18n } = useTranslation('recalls');
  const { share, isPending } = useShareDownload();

  function exportTrace() {
    return share({
      url: '/lot-trace/export',
      params: { lot, language: i18n.language },
      // A lot can hold characters that a file name cannot, such as a slash.
      fileName: t('trace.fileName', { lot: lot.replace(/[^\w-]/g, '_') }),
      mimeType: XLSX_MIME_TYPE,
    });
  }

  return { exportTrace, isExporting: isPending };
}
