import { yupResolver } from '@hookform/resolvers/yup';
import { type FieldErrors, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { Transfer, TransferRequest } from '@/models/transfers';
import type { ApiError } from '@/services/core/apiError';
import { useSendTransferMutation } from '@/services/entities/transfers';
import { addQuantities, parseQuantity } from '@/utils/quantities';

import {
  toTransferRequest,
  type TransferLineValues,
  transferSchema,
  type TransferValues,
} from './transferValues';

export function useTransferForm(
  defaultValues: TransferValues,
  onSent: (transfer: Transfer) => void,
) {
  const { t } = useTranslation('documents');
  const [sendTransfer] = useSendTransferMutation();
  const form = useForm<TransferValues>({ resolver: yupResolver(transferSchema), defaultValues });
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  const write = useWrite({
    send: (body: TransferRequest, idempotencyKey) =>
      sendTransfer({ body, idempotencyKey }).unwrap(),
    onSuccess: onSent,
    onError: markShortLine,
  });

  function markShortLine(error: ApiError) {
    const index = lines.findIndex((_line, i) => error.params.field === `lines.${i}.quantity`);
    if (index >= 0) form.setError(`lines.${index}.quantity`, { message: translateError(error) });
  }

  /** The invalid field may be scrolled out of view. */
  function reportFirstError(errors: FieldErrors<TransferValues>) {
    const line = lines.find((_line, index) => errors.lines?.[index]);
    const lineMessage = t('invalidQuantity', { name: line?.product.name });
    showToast({ message: errors.destinationCenterId?.message ?? lineMessage, tone: 'error' });
  }

  /** Adds to the quantity of a line of the same product and lot, if there is one. */
  function addLine(line: TransferLineValues) {
    const index = form
      .getValues('lines')
      .findIndex(
        ({ product, lotChoice }) =>
          product.id === line.product.id && lotChoice?.lot === line.lotChoice?.lot,
      );
    if (index < 0) return append(line, { shouldFocus: false });

    const name = `lines.${index}.quantity` as const;
    const quantity = addQuantities(parseQuantity(form.getValues(name)) ?? '0', line.quantity);
    form.setValue(name, quantity, { shouldDirty: true });
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    lines,
    addLine,
    removeLine: remove,
    send: () =>
      form.handleSubmit((values) => write.submit(toTransferRequest(values)), reportFirstError)(),
    isSending: write.isPending,
  };
}
