import type { Supplier, SupplierInput } from '@/models/suppliers';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { fetchAllPages } from '../core/pagination';

export const {
  useGetSuppliersQuery,
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
  useDeleteSupplierMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** The whole list, by name. */
    getSuppliers: build.query<Supplier[], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<Supplier>(sendRequest, { url: '/suppliers' }),
      providesTags: ['Supplier'],
    }),
    createSupplier: build.mutation<Supplier, IdempotentRequest<SupplierInput>>({
      query: (request) => ({ url: '/suppliers', method: 'POST', ...request }),
      invalidatesTags: ['Supplier'],
    }),
    updateSupplier: build.mutation<Supplier, { supplierId: string; body: SupplierInput }>({
      query: ({ supplierId, body }) => ({ url: `/suppliers/${supplierId}`, method: 'PATCH', body }),
      invalidatesTags: ['Supplier', 'Order', 'DeliveryNote', 'Product'],
    }),
    deleteSupplier: build.mutation<null, string>({
      query: (supplierId) => ({ url: `/suppliers/${supplierId}`, method: 'DELETE' }),
      invalidatesTags: (_result, error) => (error ? [] : ['Supplier', 'Product']),
    }),
  }),
});
