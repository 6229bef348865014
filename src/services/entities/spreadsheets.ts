import type {
  ImportLayout,
  ImportOptions,
  ImportReport,
  TableOptions,
} from '@/models/spreadsheets';

import { api } from '../core/api';
import type { ApiRequest } from '../core/baseQuery';
import type { PickedFile } from '../device/types';

/** Covers the largest allowed file on a slow connection. */
export const SPREADSHEET_TIMEOUT_MS = 300_000;

interface Upload<Options> {
  file: PickedFile;
  options: Options;
  /** Receives the share of the file that has been sent, from 0 to 1. */
  onProgress: (ratio: number) => void;
  idempotencyKey?: string;
}

function buildUploadRequest(
  url: string,
  { file, options, onProgress, idempotencyKey }: Upload<ImportOptions>,
): ApiRequest {
  const body = new FormData();
  body.append('file', file.formPart);
  return {
    url,
    method: 'POST',
    body,
    params: options,
    idempotencyKey,
    timeout: SPREADSHEET_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
}

export const { useDescribeLayoutMutation, usePreviewImportMutation, useImportProductsMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      describeLayout: build.mutation<ImportLayout, Upload<TableOptions>>({
        query: (upload) => buildUploadRequest('/imports/products/layout', upload),
      }),
      previewImport: build.mutation<ImportReport, Upload<ImportOptions>>({
        query: ({ options, ...upload }) =>
          buildUploadRequest('/imports/products', {
            ...upload,
            options: { ...options, dry_run: true },
          }),
      }),
      importProducts: build.mutation<ImportReport, Upload<ImportOptions>>({
        query: (upload) => buildUploadRequest('/imports/products', upload),
        invalidatesTags: (report) =>
          report
            ? ['Product', 'Batch', 'Movement', 'Alert', 'Dashboard', 'Forecast', 'Supplier']
            : [],
      }),
    }),
  });
