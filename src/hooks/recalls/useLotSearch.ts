import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import { useParseBarcodeMutation } from '@/services/entities/scan';

const DEBOUNCE_MS = 400;

/** The lot to trace, which follows the typed text after a pause, or a scanned package at once. */
export function useLotSearch(initialLot = '') {
  const { t } = useTranslation('recalls');
  const [parseBarcode] = useParseBarcodeMutation();
  const [text, setText] = useState(initialLot);
  const [lot, setLot] = useState(initialLot);

  useEffect(() => {
    const timer = setTimeout(() => setLot(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  async function readScannedLot(code: string) {
    const { data: scan, error } = await parseBarcode(code);
    if (!scan?.lot) {
      showToast({ message: error ? translateError(error) : t('trace.noLotInCode'), tone: 'error' });
      return;
    }
    setText(scan.lot);
    setLot(scan.lot);
  }

  return { lot, text, setText, readScannedLot };
}
