import type { Product } from '@/models/products';
import type {
  BarcodeRequest,
  EntryRequest,
  ExitPreview,
  ExitRequest,
  OpenDocuments,
  Scan,
  ScannedProduct,
} from '@/models/scan';
import type { Operation } from '@/models/stock';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { refreshProductsOnSuccess } from './products';
import { refreshOperationProducts } from './stock';

const EXIT_PREVIEW_TAG = { type: 'Batch', id: 'EXIT_PREVIEW' } as const;

const scanApi = api.injectEndpoints({
  endpoints: (build) => ({
    // These two reads are mutations, because the answer to a scan must never come from a cache.
    lookUpBarcode: build.mutation<ScannedProduct, { code: string; secondaryCode?: string }>({
      query: ({ code, secondaryCode }) => ({
        url: `/products/by-barcode/${encodeURIComponent(code)}`,
        params: { secondary_code: secondaryCode },
      }),
    }),
    parseBarcode: build.mutation<Scan, string>({
      query: (code) => ({ url: '/barcodes/parse', params: { code } }),
    }),
    getOpenDocuments: build.query<OpenDocuments, string>({
      query: (productId) => `/products/${productId}/open-documents`,
      keepUnusedDataFor: 0,
    }),
    previewExit: build.query<ExitPreview, ExitRequest>({
      query: (body) => ({ url: '/movements/exit/preview', method: 'POST', body }),
      providesTags: [EXIT_PREVIEW_TAG],
      keepUnusedDataFor: 0,
    }),
    linkBarcode: build.mutation<Product, IdempotentRequest<BarcodeRequest> & { productId: string }>(
      {
        query: ({ productId, ...request }) => ({
          url: `/products/${productId}/barcodes`,
          method: 'POST',
          ...request,
        }),
        onQueryStarted: refreshProductsOnSuccess((product: Product) => [product.id]),
      },
    ),
    recordEntry: build.mutation<Operation, IdempotentRequest<EntryRequest>>({
      query: (request) => ({ url: '/movements/entry', method: 'POST', ...request }),
      onQueryStarted: refreshOperationProducts,
    }),
    recordExit: build.mutation<Operation, IdempotentRequest<ExitRequest>>({
      query: (request) => ({ url: '/movements/exit', method: 'POST', ...request }),
      onQueryStarted: refreshOperationProducts,
      // A refusal means that the preview was outdated.
      invalidatesTags: (_operation, error) => (error?.status ? [EXIT_PREVIEW_TAG] : []),
    }),
  }),
});

export const {
  useLookUpBarcodeMutation,
  useParseBarcodeMutation,
  useGetOpenDocumentsQuery,
  usePreviewExitQuery,
  useLinkBarcodeMutation,
  useRecordEntryMutation,
  useRecordExitMutation,
} = scanApi;
