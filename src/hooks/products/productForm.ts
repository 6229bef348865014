import { t } from 'i18next';
import { array, object, string, type InferType } from 'yup';

import type { Product, ProductCreate, ProductUpdate } from '@/models/products';
import {
  compareQuantities,
  formatQuantityInput,
  isPositiveQuantity,
  parseQuantity,
} from '@/utils/quantities';
import { optionalTextRule, quantityRule, requiredTextRule } from '@/utils/validation';

export const MAX_BARCODE_COUNT = 20;

export const productSchema = object({
  name: requiredTextRule(200),
  sku: optionalTextRule(100),
  // A code is not trimmed: the check character of an HIBC code can be a space.
  barcodes: array(object({ code: string().defined(), unit_count: quantityRule() })).defined(),
  unit: requiredTextRule(30),
  min_level: quantityRule({ allowZero: true, optional: true }),
  max_level: quantityRule({ optional: true }).test(
    'aboveMinimum',
    (text, { parent, createError }) => {
      const minLevel = parseQuantity(parent.min_level) ?? '0';
      const maxLevel = parseQuantity(text);
      if (text === '' && isPositiveQuantity(minLevel)) {
        return createError({ message: t('products:editor.maxRequired') });
      }
      const isAboveMinimum = maxLevel === null || compareQuantities(maxLevel, minLevel) > 0;
      return isAboveMinimum || createError({ message: t('products:errors.invalid_levels') });
    },
  ),
  supplier_id: string().defined(),
  supplier_sku: optionalTextRule(100),
  pack_size: quantityRule({ optional: true }),
});

export type ProductFormValues = InferType<typeof productSchema>;

export function createBarcodeRow(code = '') {
  return { code, unit_count: '1' };
}

export function toFormValues(product: Product | undefined): ProductFormValues {
  const barcodes = product?.barcodes.map(({ code, unit_count }) => ({
    code,
    unit_count: formatQuantityInput(unit_count),
  }));
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcodes: barcodes?.length ? barcodes : [createBarcodeRow()],
    unit: product?.unit ?? 'unit',
    min_level: product?.max_level ? formatQuantityInput(product.min_level) : '',
    max_level: formatQuantityInput(product?.max_level ?? ''),
    supplier_id: product?.supplier_id ?? '',
    supplier_sku: product?.supplier_sku ?? '',
    pack_size: formatQuantityInput(product?.pack_size ?? ''),
  };
}

/** Takes validated `values`. */
export function toProductCreate(values: ProductFormValues): ProductCreate {
  return {
    ...values,
    barcodes: values.barcodes.filter(({ code }) => code.trim() !== ''),
    min_level: values.min_level || '0',
    max_level: values.max_level || null,
    supplier_id: values.supplier_id || null,
    pack_size: values.pack_size || null,
  };
}

/** Returns only the fields that differ from `product`, so that a save keeps other users' changes. */
export function toProductUpdate(values: ProductFormValues, product: Product): ProductUpdate {
  const changedEntries = Object.entries(toProductCreate(values)).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(product[name as keyof ProductFormValues]),
  );
  return Object.fromEntries(changedEntries);
}
