import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUndo } from '@/hooks/movements/useUndo';
import { translateError } from '@/locales/translateError';
import type { Product } from '@/models/products';
import type { EntryRequest, ScanResult } from '@/models/scan';
import { useRecordEntryMutation } from '@/services/entities/scan';
import { formatQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';
import { expiryRule, optionalTextRule, quantityRule } from '@/utils/validation';

import { useLotLabel } from './useLotLabel';
import { useStockWrite } from './useStockWrite';

const entrySchema = object({
  quantity: quantityRule(),
  lot: optionalTextRule(100),
  expiry_date: expiryRule(),
});

export function useEntryForm(
  product: Product,
  result: ScanResult | undefined,
  onSaved: () => void,
) {
  const { t } = useTranslation('scan');
  const { showUndoToast } = useUndo();
  const [recordEntry] = useRecordEntryMutation();
  const [pastExpiryEntry, setPastExpiryEntry] = useState<EntryRequest | null>(null);

  const { label, readLabel } = useLotLabel(product.id);
  const scan = label?.scan ?? result?.product.scan;

  const { control, formState, handleSubmit, resetField, setError } = useForm({
    resolver: yupResolver(entrySchema),
    defaultValues: {
      quantity: result?.product.entry_quantity ?? '1',
      lot: scan?.lot ?? '',
      expiry_date: scan?.expiry_date ?? '',
    },
  });

  // A further barcode fills only the fields that it carries.
  useEffect(() => {
    if (scan?.lot) resetField('lot', { defaultValue: scan.lot });
    if (scan?.expiry_date) resetField('expiry_date', { defaultValue: scan.expiry_date });
  }, [scan, resetField]);

  useEffect(() => {
    if (result?.product.scan.quantity)
      resetField('quantity', { defaultValue: result.product.entry_quantity });
  }, [result, resetField]);

  const write = useStockWrite({
    send: (body: EntryRequest, idempotencyKey) => recordEntry({ body, idempotencyKey }).unwrap(),
    onSuccess({ operation_id, total_quantity }, { quantity }) {
      const message = t('entry.saved', {
        quantity: formatQuantityWithUnit(String(quantity), product.unit),
        total: formatQuantity(total_quantity),
      });
      showUndoToast(message, operation_id);
      onSaved();
    },
    onError(error, body) {
      if (error.code === 'past_expiry_unconfirmed') setPastExpiryEntry(body);
      else if (error.code === 'lot_recalled') setError('lot', { message: translateError(error) });
      else return false;
      return true;
    },
  });

  return {
    control,
    scan,
    readLabel,
    write,
    hasTypedText: Boolean(formState.dirtyFields.lot || formState.dirtyFields.expiry_date),
    submit: handleSubmit(({ quantity, lot, expiry_date }) =>
      write.submit({
        product_id: product.id,
        quantity,
        lot,
        expiry_date: expiry_date || null,
        scanned_code: label?.code ?? result?.code,
        serial_number: scan?.serial_number,
      }),
    ),
    /** The past expiry date that awaits the user's confirmation. */
    pastExpiryDate: pastExpiryEntry?.expiry_date,
    cancelPastExpiry: () => setPastExpiryEntry(null),
    confirmPastExpiry() {
      if (pastExpiryEntry) write.submit({ ...pastExpiryEntry, confirm_expired: true });
      setPastExpiryEntry(null);
    },
  };
}
