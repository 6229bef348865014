import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { LotCorrectionRequest, LotStock } from '@/models/stock';
import { useCorrectLotMutation } from '@/services/entities/stock';
import { expiryRule, optionalTextRule, quantityRule } from '@/utils/validation';

const correctionSchema = object({
  lot: optionalTextRule(100),
  expiry_date: expiryRule(),
  quantity: quantityRule(),
});

export function useLotCorrectionForm(productId: string, lot: LotStock, onCorrected: () => void) {
  const { t } = useTranslation('movements');
  const [correctLot] = useCorrectLotMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(correctionSchema),
    defaultValues: { lot: lot.lot, expiry_date: lot.expiry_date ?? '', quantity: lot.quantity },
  });

  const write = useWrite({
    send: (body: LotCorrectionRequest, idempotencyKey) =>
      correctLot({ body, idempotencyKey }).unwrap(),
    onSuccess() {
      showToast({ message: t('correction.done') });
      onCorrected();
    },
  });

  const save = handleSubmit((values) =>
    write.submit({
      product_id: productId,
      lot: lot.lot,
      expiry_date: lot.expiry_date,
      new_lot: values.lot,
      new_expiry_date: values.expiry_date || null,
      quantity: values.quantity,
    }),
  );

  const isChanged = Boolean(formState.dirtyFields.lot || formState.dirtyFields.expiry_date);
  return { control, save, isPending: write.isPending, isChanged };
}
