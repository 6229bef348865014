import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Product } from '@/models/products';
import type { BarcodeRequest } from '@/models/scan';
import { useLinkBarcodeMutation } from '@/services/entities/scan';
import { parseQuantity } from '@/utils/quantities';
import { getQuantityError } from '@/utils/validation';

export function useLinkBarcodeForm(product: Product, code: string, onLinked: () => void) {
  const { t } = useTranslation('scan');
  const [linkBarcode] = useLinkBarcodeMutation();
  const [unitCountText, setUnitCountText] = useState('1');

  const write = useWrite({
    send: (body: BarcodeRequest, idempotencyKey) =>
      linkBarcode({ productId: product.id, body, idempotencyKey }).unwrap(),
    onSuccess() {
      showToast({ message: t('link.saved') });
      onLinked();
    },
  });

  return {
    unitCountText,
    setUnitCountText,
    error: getQuantityError(unitCountText),
    isPending: write.isPending,
    submit: () => write.submit({ code, unit_count: parseQuantity(unitCountText) ?? unitCountText }),
  };
}
