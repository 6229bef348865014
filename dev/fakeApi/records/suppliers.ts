import { randomUUID } from 'node:crypto';

import type { Supplier } from '@/models/suppliers';

import { FakeApiError } from '../errors';
import type { FakeState } from '../state';

export function addSupplier(state: FakeState, fields: Partial<Supplier> = {}): Supplier {
  const supplier = {
    id: randomUUID(),
    name: 'Norte Dental Supply',
    tax_id: '',
    email: '',
    phone: '',
    ...fields,
  };
  state.suppliers.push(supplier);
  return supplier;
}

export function requireSupplier(state: FakeState, supplierId: string): Supplier {
  const supplier = state.suppliers.find(({ id }) => id === supplierId);
  if (!supplier) throw new FakeApiError(404, 'supplier_not_found');
  return supplier;
}
