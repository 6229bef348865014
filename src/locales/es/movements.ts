import type { movements as english } from '../en/movements';

export const movements: typeof english = {
  errors: {},
};
