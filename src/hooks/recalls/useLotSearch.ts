import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { translateError } from '@/locales/translateError';
import { useParseBarcodeMutation } from '@/services/entities/scan';

/** The lot to trace, typed or read from a scanned package. */
export function useLotSearch(initialLot = '') {
  const { t } = useTranslation('recalls');
  const [parseBarcode] = useParseBarcodeMutation();
  const [text, setText] = useState(initialLot);
  const lot = useDebouncedValue(text.trim());

  async function readScannedLot(code: string) {
    const { data: scan, error } = await parseBarcode(code);
    if (!scan?.lot) {
      showToast({ message: error ? translateError(error) : t('trace.noLotInCode'), tone: 'error' });
      return;
    }
    setText(scan.lot);
  }

  return { lot, text, setText, readScannedLot };
}
