import type { recalls as english } from '../en/recalls';

export const recalls: typeof english = {
  errors: {},
};
