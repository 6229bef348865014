import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type FieldPath } from 'react-hook-form';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { Product, ProductPrefill } from '@/models/products';
import type { ApiError } from '@/services/core/apiError';
import {
  useCreateProductMutation,
  useLazyGetProductQuery,
  useUpdateProductMutation,
} from '@/services/entities/products';

import {
  createBarcodeRow,
  productSchema,
  toFormValues,
  toProductCreate,
  toProductUpdate,
  type ProductFormValues,
} from './productForm';

interface ProductFormOptions {
  /** The latest known version of the edited product; undefined to create one. */
  product: Product | undefined;

  prefill: ProductPrefill;
  onSaved: (product: Product) => void;
}

/** Returns the input that `error.params.field` names, if the form has one. */
function getErrorField(
  { params }: ApiError,
  { barcodes }: ProductFormValues,
): FieldPath<ProductFormValues> | undefined {
  const [name, sentIndex] = String(params.field).split('.');
  if (name === 'sku' || name === 'unit' || name === 'max_level') return name;
  if (name !== 'barcode' && name !== 'barcodes') return undefined;

  // Blank rows are not sent. `barcode_in_use` has no index, only the code in its stored form.
  const sentRows = barcodes.filter(({ code }) => code.trim() !== '');
  const row = sentIndex
    ? sentRows[Number(sentIndex)]
    : sentRows.find(({ code }) => String(params.barcode).endsWith(code.trim()));
  return row && `barcodes.${barcodes.indexOf(row)}.code`;
}

export function useProductForm({
  product,
  prefill: { name, barcode },
  onSaved,
}: ProductFormOptions) {
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [fetchProduct] = useLazyGetProductQuery();
  // The version that the form started from; `product` follows other users' edits.
  const [baseProduct, setBaseProduct] = useState(product);
  // The `updated_at` of the other user's edit, once a save has met it.
  const [conflictTimestamp, setConflictTimestamp] = useState<string | null>(null);

  const form = useForm<ProductFormValues>({
    resolver: yupResolver(productSchema),
    defaultValues: {
      ...toFormValues(product),
      ...(name && { name }),
      ...(barcode && { barcodes: [createBarcodeRow(barcode)] }),
    },
  });

  const write = useWrite({
    send(values: ProductFormValues, idempotencyKey) {
      if (!baseProduct)
        return createProduct({ body: toProductCreate(values), idempotencyKey }).unwrap();
      const body = {
        ...toProductUpdate(values, baseProduct),
        expected_updated_at: conflictTimestamp ?? baseProduct.updated_at,
      };
      return updateProduct({ productId: baseProduct.id, body }).unwrap();
    },
    onSuccess: onSaved,
    onError(error, values) {
      if (error.code === 'edit_conflict') {
        setConflictTimestamp(String(error.params.updated_at));
        return true;
      }
      const field = getErrorField(error, values);
      if (field)
        form.setError(field, { message: translateError(error, 'products') }, { shouldFocus: true });
      return field !== undefined;
    },
  });

  async function loadLatestVersion() {
    if (!baseProduct) return;
    const { data: latestProduct, error } = await fetchProduct(baseProduct.id);
    if (error || !latestProduct) {
      showToast({ message: translateError(error), tone: 'error' });
      return;
    }
    setBaseProduct(latestProduct);
    setConflictTimestamp(null);
    form.reset(toFormValues(latestProduct));
  }

  return {
    form,
    save: form.handleSubmit(write.submit),
    isSaving: write.isPending,
    /** While true, saving again applies this form's changes over the other user's version. */
    hasConflict: conflictTimestamp !== null,
    loadLatestVersion,
  };
}
