import type { suppliers as english } from '../en/suppliers';

export const suppliers: typeof english = {
  errors: {},
};
