import type { stockCounts as english } from '../en/stockCounts';

export const stockCounts: typeof english = {
  errors: {},
};
