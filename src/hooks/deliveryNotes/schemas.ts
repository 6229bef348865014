import { t } from 'i18next';
import { array, type InferType, object, string } from 'yup';

import { expiryRule, optionalTextRule, quantityRule, requiredTextRule } from '@/utils/validation';

export const noteHeaderSchema = object({
  note_number: requiredTextRule(100),
  note_date: expiryRule().required(() => t('validation.required')),
});

const newLineSchema = object({
  product_id: string().defined(),
  product_name: string().defined(),
  unit: string().defined(),
  quantity: quantityRule(),
  lot: string().defined(),
  expiry_date: string().defined().nullable(),
  source: string()
    .oneOf(['order', 'scan', 'search'] as const)
    .defined(),
});

export const newNoteSchema = noteHeaderSchema.shape({
  order_id: string().defined(),
  supplier_id: string().required(() => t('suppliers:select.required')),
  lines: array(newLineSchema).defined(),
});

export const lineSchema = object({
  received_quantity: quantityRule({ allowZero: true }),
  lot: optionalTextRule(100),
  expiry_date: expiryRule(),
  comment: optionalTextRule(1000),
});

export type NoteHeaderValues = InferType<typeof noteHeaderSchema>;
export type NewLineValues = InferType<typeof newLineSchema>;
export type NewNoteValues = InferType<typeof newNoteSchema>;
export type LineValues = InferType<typeof lineSchema>;
