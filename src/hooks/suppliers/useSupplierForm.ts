import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { type InferType, object } from 'yup';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Supplier } from '@/models/suppliers';
import {
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
} from '@/services/entities/suppliers';
import { optionalTextRule, requiredTextRule } from '@/utils/validation';

const supplierSchema = object({
  name: requiredTextRule(200),
  tax_id: optionalTextRule(100),
  email: optionalTextRule(254).email(() => t('validation.email')),
  phone: optionalTextRule(100),
});

export type SupplierValues = InferType<typeof supplierSchema>;

const EMPTY_VALUES: SupplierValues = { name: '', tax_id: '', email: '', phone: '' };

/** Edits `supplier`, or creates one if it is undefined. */
export function useSupplierForm(
  supplier: Supplier | undefined,
  onSaved: (saved: Supplier) => void,
) {
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();
  const { name, tax_id, email, phone } = supplier ?? EMPTY_VALUES;
  const form = useForm<SupplierValues>({
    resolver: yupResolver(supplierSchema),
    values: { name, tax_id, email, phone },
    resetOptions: { keepDirtyValues: true },
  });

  const write = useWrite<SupplierValues, Supplier>({
    send: (body, idempotencyKey) =>
      supplier
        ? updateSupplier({ supplierId: supplier.id, body }).unwrap()
        : createSupplier({ body, idempotencyKey }).unwrap(),
    onSuccess(saved) {
      showToast({ message: t('suppliers:saved', { name: saved.name }) });
      onSaved(saved);
    },
    onError({ params }) {
      if (params.field !== 'email') return false;
      form.setError('email', { message: t('validation.email') }, { shouldFocus: true });
      return true;
    },
  });

  return {
    form,
    save: form.handleSubmit((values) => write.submit(values)),
    isSaving: write.isPending,
  };
}
