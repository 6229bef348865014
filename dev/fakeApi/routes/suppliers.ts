import type { Supplier } from '@/models/suppliers';

import { FakeApiError } from '../errors';
import { addSupplier, requireSupplier } from '../records/suppliers';
import { defineRoute, paginate } from '../route';

export function createSupplierState() {
  return { suppliers: [] as Supplier[] };
}

export const supplierRoutes = [
  defineRoute('get', '/suppliers', ({ state, query }) =>
    paginate(
      [...state.suppliers].sort((left, right) => left.name.localeCompare(right.name)),
      query,
    ),
  ),

  defineRoute('post', '/suppliers', ({ state, body }) => addSupplier(state, body), {
    access: 'manager',
    status: 201,
  }),

  defineRoute('get', '/suppliers/{supplier_id}', ({ state, params }) =>
    requireSupplier(state, params.supplier_id),
  ),

  defineRoute(
    'patch',
    '/suppliers/{supplier_id}',
    ({ state, params, body }) => Object.assign(requireSupplier(state, params.supplier_id), body),
    { access: 'manager' },
  ),

  defineRoute(
    'delete',
    '/suppliers/{supplier_id}',
    ({ state, params }) => {
      const { id, name } = requireSupplier(state, params.supplier_id);
      if (state.orders.some((order) => order.supplier_id === id)) {
        throw new FakeApiError(409, 'supplier_in_use', `${name} is in use`, { name });
      }
      state.suppliers = state.suppliers.filter((supplier) => supplier.id !== id);
    },
    { access: 'manager' },
  ),
];
