import type { ImportField, ImportLayout, ImportOptions } from '@/models/spreadsheets';
import type { ApiError } from '@/services/core/apiError';
import type { PickedFile } from '@/services/device/types';

export type ImportAnswers = Pick<ImportOptions, 'date_order' | 'decimal_separator'>;

/** A picked file, and what the user has decided about it so far. */
export interface ImportDraft {
  file: PickedFile;
  hasHeadings: boolean;
  layout: ImportLayout;
  answers: ImportAnswers;
}

/** A value with two readings. Its `params` hold the row, column, value and each reading. */
export interface ImportQuestion {
  option: keyof ImportAnswers;
  params: ApiError['params'];
}

const QUESTION_OPTIONS: Partial<Record<string, keyof ImportAnswers>> = {
  ambiguous_date_order: 'date_order',
  ambiguous_decimal_separator: 'decimal_separator',
};

export function getQuestion({ code, params }: ApiError): ImportQuestion | undefined {
  const option = QUESTION_OPTIONS[code];
  return option && { option, params };
}

/** Moves `field` to the column at `index`. */
export function assignField(
  draft: ImportDraft,
  index: number,
  field: ImportField | null,
): ImportDraft {
  const columns = draft.layout.columns.map((column, columnIndex) => {
    if (columnIndex === index) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
  return { ...draft, layout: { ...draft.layout, columns } };
}

export function buildImportOptions({ layout, hasHeadings, answers }: ImportDraft): ImportOptions {
  return {
    sheet: layout.sheet,
    has_headings: hasHeadings,
    columns: layout.columns.map((column) => column.field ?? '').join(','),
    ...answers,
  };
}
