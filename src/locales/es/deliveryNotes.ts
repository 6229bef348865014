import type { deliveryNotes as english } from '../en/deliveryNotes';

export const deliveryNotes: typeof english = {
  errors: {},
};
