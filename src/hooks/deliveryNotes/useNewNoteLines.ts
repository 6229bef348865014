import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import type { Order } from '@/models/orders';
import type { Product } from '@/models/products';
import type { ScannedProduct } from '@/models/scan';

import { addScannedPackage, buildMissingOrderLines, buildNewLine, hasProduct } from './newLines';
import type { NewNoteForm } from './useNewNoteForm';

/** The order and the lines of a new note, which come from the order, a scan or a search. */
export function useNewNoteLines(form: NewNoteForm, openOrders: Order[]) {
  const { t } = useTranslation('deliveryNotes');
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const orderId = useWatch({ control: form.control, name: 'order_id' });
  const order = openOrders.find(({ id }) => id === orderId);
  const missingOrderLines = order ? buildMissingOrderLines(fields, order) : [];

  /** Replaces the previous order's lines, and keeps those that were scanned or searched for. */
  function selectOrder(nextOrderId: string) {
    const nextOrder = openOrders.find(({ id }) => id === nextOrderId);
    const keptLines = form.getValues('lines').filter((line) => line.source !== 'order');
    form.setValue('order_id', nextOrderId, { shouldDirty: true });
    if (nextOrder) form.setValue('supplier_id', nextOrder.supplier_id, { shouldValidate: true });
    replace([...keptLines, ...(nextOrder ? buildMissingOrderLines(keptLines, nextOrder) : [])]);
  }

  function reportListedProduct(name: string) {
    showToast({ message: t('form.alreadyListed', { name }), tone: 'info' });
  }

  function addProduct(product: Product) {
    if (hasProduct(fields, product.id)) reportListedProduct(product.name);
    else append(buildNewLine(product, '1', 'search'), { shouldFocus: false });
  }

  /** A line from the order or a search holds its whole quantity, so a scan adds nothing to it. */
  function acceptScan(product: ScannedProduct): boolean {
    const isListed = hasProduct(
      fields.filter((line) => line.source !== 'scan'),
      product.id,
    );
    if (isListed) reportListedProduct(product.name);
    return !isListed;
  }

  function addScannedProduct(product: ScannedProduct, quantity: string) {
    replace(addScannedPackage(form.getValues('lines'), product, quantity));
  }

  return {
    lines: fields,
    orderId,
    missingOrderLineCount: missingOrderLines.length,
    selectOrder,
    addOrderLines: () => append(missingOrderLines, { shouldFocus: false }),
    addProduct,
    acceptScan,
    addScannedProduct,
    removeLine: remove,
  };
}

export type NewNoteLines = ReturnType<typeof useNewNoteLines>;
