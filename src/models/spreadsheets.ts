import type { Schemas } from './api';
import type { paths } from './api.generated';

export type ImportLayout = Schemas['ImportLayoutResponse'];
export type ImportColumn = Schemas['ImportColumnResponse'];
export type ImportField = NonNullable<ImportColumn['field']>;
export type ImportReport = Schemas['ImportResponse'];
export type ImportRowError = Schemas['ImportRowErrorResponse'];
export type ImportOptions = NonNullable<paths['/imports/products']['post']['parameters']['query']>;
export type TableOptions = Pick<ImportOptions, 'sheet' | 'has_headings'>;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
