import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useWrite } from '@/hooks/core/useWrite';
import type { DiscardReason, DiscardRequest, LotTarget } from '@/models/stock';
import { useDiscardStockMutation } from '@/services/entities/stock';
import { compareQuantities, formatQuantity, parseQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';
import { getQuantityError } from '@/utils/validation';

import { useUndo } from './useUndo';

/** An expired lot starts fully selected with its reason, so that discarding it takes one tap. */
export function useDiscardForm({ product, lot }: LotTarget, onDiscarded: () => void) {
  const { t } = useTranslation('movements');
  const { showUndoToast } = useUndo();
  const [discardStock] = useDiscardStockMutation();
  const today = useToday();
  const offlineReason = useOfflineReason();
  const isExpired = lot.expiry_date !== null && lot.expiry_date < today;
  const startsWithWholeLot = isExpired || compareQuantities(lot.quantity, '1') < 0;
  const [quantityText, setQuantityText] = useState(startsWithWholeLot ? lot.quantity : '1');
  const [reason, setReason] = useState<DiscardReason | null>(isExpired ? 'expired' : null);

  const write = useWrite({
    send: (body: DiscardRequest, idempotencyKey) => discardStock({ body, idempotencyKey }).unwrap(),
    onSuccess(operation, body) {
      const message = t('discard.done', {
        quantity: formatQuantityWithUnit(String(body.quantity), product.unit),
        total: formatQuantity(operation.total_quantity),
      });
      showUndoToast(message, operation.operation_id);
      onDiscarded();
    },
  });

  const quantity = parseQuantity(quantityText);
  const exceedsLot = quantity !== null && compareQuantities(quantity, lot.quantity) > 0;
  const quantityError = exceedsLot
    ? t('errors.insufficient_stock', { available: lot.quantity })
    : getQuantityError(quantityText);

  function discard() {
    if (quantity === null || reason === null) return;
    void write.submit({
      product_id: product.id,
      lot: lot.lot,
      expiry_date: lot.expiry_date,
      quantity,
      reason,
    });
  }

  return {
    quantityText,
    setQuantityText,
    quantity,
    reason,
    setReason,
    disabledReason: offlineReason ?? quantityError ?? (reason ? null : t('discard.chooseReason')),
    discard,
    isPending: write.isPending,
  };
}
