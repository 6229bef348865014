import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Product } from '@/models/products';
import type { Transfer, TransferConfirmationRequest, TransferLine } from '@/models/transfers';
import { refreshProducts } from '@/services/entities/products';
import { useConfirmTransferMutation } from '@/services/entities/transfers';
import { useAppDispatch } from '@/store/hooks';
import { parseQuantity } from '@/utils/quantities';
import { getQuantityError } from '@/utils/validation';

export type ReceivingProduct = Pick<Product, 'id' | 'name' | 'sku' | 'unit'>;

/** The receiver's product that a sent product goes into, or a request to create it. */
export type ProductChoice = ReceivingProduct | 'create';

export function getMatchedProduct({ match }: TransferLine): ReceivingProduct | null {
  return (
    match && { id: match.product_id, name: match.product_name, sku: match.sku, unit: match.unit }
  );
}

/** Collects the receiver's choices, and confirms the transfer with them. */
export function useTransferReceipt(transfer: Transfer) {
  const { t } = useTranslation('transfers');
  const dispatch = useAppDispatch();
  const [confirmTransfer] = useConfirmTransferMutation();
  const [choicesByProductId, setChoices] = useState<Record<string, ProductChoice>>({});
  const [quantitiesByLineId, setQuantities] = useState<Record<string, string>>({});

  const write = useWrite({
    send: (body: Required<TransferConfirmationRequest>, idempotencyKey) =>
      confirmTransfer({ transferId: transfer.id, body, idempotencyKey }).unwrap(),
    onSuccess(_transfer, { lines }) {
      const productIds = lines.flatMap((line) => line.product_id ?? []);
      dispatch(refreshProducts(productIds.length === lines.length ? productIds : null));
      showToast({ message: t('receipt.done', { number: transfer.number }) });
    },
  });

  function getChoice(line: TransferLine): ProductChoice | null {
    const exactMatch = line.match?.kind === 'exact' ? getMatchedProduct(line) : null;
    return choicesByProductId[line.product_id] ?? exactMatch;
  }

  /** Returns the receiver's unit if it differs from the line's, which requires a quantity. */
  function getOtherUnit(line: TransferLine): string | null {
    const choice = getChoice(line);
    if (choice === null || choice === 'create') return null;
    return choice.unit.toLowerCase() === line.unit.toLowerCase() ? null : choice.unit;
  }

  function getQuantity(line: TransferLine): string {
    return quantitiesByLineId[line.id] ?? '';
  }

  function getMissingInput(): string | null {
    for (const line of transfer.lines) {
      const name = line.product_name;
      if (!getChoice(line)) return t('receipt.missingProduct', { name });
      if (getOtherUnit(line) && getQuantityError(getQuantity(line))) {
        return t('receipt.missingQuantity', { name });
      }
    }
    return null;
  }

  function toLineRequest(line: TransferLine) {
    const choice = getChoice(line);
    if (choice === 'create') return { line_id: line.id, create_product: true };
    const quantity = getOtherUnit(line) ? parseQuantity(getQuantity(line)) : undefined;
    return { line_id: line.id, product_id: choice?.id, quantity };
  }

  return {
    getChoice,
    setChoice: (line: TransferLine, choice: ProductChoice) =>
      setChoices({ ...choicesByProductId, [line.product_id]: choice }),
    getOtherUnit,
    getQuantity,
    setQuantity: (line: TransferLine, quantity: string) =>
      setQuantities({ ...quantitiesByLineId, [line.id]: quantity }),
    hasChoices: Object.keys(choicesByProductId).length > 0,
    missingInput: getMissingInput(),
    confirm: () => write.submit({ lines: transfer.lines.map(toLineRequest) }),
    isConfirming: write.isPending,
  };
}

export type TransferReceipt = ReturnType<typeof useTransferReceipt>;
