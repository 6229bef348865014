import { t } from 'i18next';

import type { Product } from '@/models/products';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';

/** "Min 10 · Max 30" or "Levels not set". */
export function formatLevels({ min_level, max_level }: Product): string {
  return max_level === null
    ? t('products:levels.notSet')
    : t('products:levels.range', {
        min: formatQuantity(min_level),
        max: formatQuantity(max_level),
      });
}

/** "(8 expired)", or undefined without expired stock. */
export function formatExpiredNote({ expired_quantity }: Product): string | undefined {
  if (!isPositiveQuantity(expired_quantity)) return undefined;
  return t('products:status.expiredQuantity', { quantity: formatQuantity(expired_quantity) });
}
