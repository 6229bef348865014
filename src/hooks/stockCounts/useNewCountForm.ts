import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/core/useWrite';
import type { StockCount, StockCountCreate } from '@/models/stockCounts';
import { useStartStockCountMutation } from '@/services/entities/stockCounts';

/** The limit of `product_ids` in `POST /stock-counts`. */
const MAX_PRODUCT_COUNT = 500;

export type CountScope = 'center' | 'products';

export function useNewCountForm(onStarted: (count: StockCount) => void) {
  const { t } = useTranslation('stockCounts');
  const [scope, setScope] = useState<CountScope>('center');
  const [productIds, setProductIds] = useState<string[]>([]);
  const [startCount] = useStartStockCountMutation();
  const start = useWrite({
    send: (body: StockCountCreate, idempotencyKey) => startCount({ body, idempotencyKey }).unwrap(),
    onSuccess: onStarted,
  });

  const toggleProduct = useCallback((productId: string) => {
    setProductIds((ids) =>
      ids.includes(productId) ? ids.filter((id) => id !== productId) : [...ids, productId],
    );
  }, []);

  function getDisabledReason(): string | null {
    if (scope === 'center') return null;
    if (productIds.length === 0) return t('new.chooseProducts');
    if (productIds.length > MAX_PRODUCT_COUNT) return t('new.tooMany', { max: MAX_PRODUCT_COUNT });
    return null;
  }

  return {
    scope,
    setScope,
    productIds,
    toggleProduct,
    disabledReason: getDisabledReason(),
    isPending: start.isPending,
    startCount: () => start.submit({ product_ids: scope === 'center' ? null : productIds }),
  };
}
