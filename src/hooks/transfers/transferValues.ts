import { t } from 'i18next';
import { array, type InferType, mixed, object, string } from 'yup';

import type { AtRiskLot } from '@/models/forecasts';
import type { Product } from '@/models/products';
import type { TransferRequest } from '@/models/transfers';
import { quantityRule } from '@/utils/validation';

/** Limits a line to one lot. Without `expiry_date`, any expiry of the lot qualifies. */
export interface LotChoice {
  lot: string;
  expiry_date?: string | null;
}

export const transferSchema = object({
  destinationCenterId: string().required(() => t('transfers:form.chooseDestination')),
  lines: array(
    object({
      product: mixed<Pick<Product, 'id' | 'name' | 'unit'>>().defined(),
      // Null takes the earliest expiry first.
      lotChoice: mixed<LotChoice>().nullable().defined(),
      quantity: quantityRule(),
    }),
  ).defined(),
});

export type TransferValues = InferType<typeof transferSchema>;
export type TransferLineValues = TransferValues['lines'][number];

export function toTransferRequest({ destinationCenterId, lines }: TransferValues): TransferRequest {
  return {
    destination_center_id: destinationCenterId,
    lines: lines.map(({ product, lotChoice, quantity }) => ({
      product_id: product.id,
      quantity,
      ...lotChoice,
    })),
  };
}

export function toSuggestedValues(
  { product_id: id, product_name: name, unit, lot, expiry_date }: AtRiskLot,
  suggestion: NonNullable<AtRiskLot['suggested_transfer']>,
): TransferValues {
  return {
    destinationCenterId: suggestion.destination_center_id,
    lines: [
      {
        product: { id, name, unit },
        lotChoice: { lot, expiry_date },
        quantity: suggestion.quantity,
      },
    ],
  };
}
