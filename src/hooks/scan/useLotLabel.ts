import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import type { Scan } from '@/models/scan';
import { useLookUpBarcodeMutation, useParseBarcodeMutation } from '@/services/entities/scan';

/** Reads the lot and expiry from the package of a product that was chosen without scanning. */
export function useLotLabel(productId: string) {
  const { t } = useTranslation('scan');
  const [parseBarcode] = useParseBarcodeMutation();
  const [lookUpBarcode] = useLookUpBarcodeMutation();
  const [label, setLabel] = useState<{ code: string; scan: Scan }>();
  const showError = (message: string) => showToast({ message, tone: 'error' });

  async function readLabel(code: string) {
    const { data: scan, error } = await parseBarcode(code);
    if (!scan) return showError(translateError(error, 'scan'));
    if (!scan.lot && !scan.expiry_date) return showError(t('entry.noLotInCode'));

    // A code that no product has can still be this product's, from another brand.
    const { data: owner } = await lookUpBarcode({ code });
    if (owner && owner.id !== productId)
      return showError(t('entry.otherProduct', { name: owner.name }));
    setLabel({ code, scan });
  }

  return { label, readLabel };
}
