import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useWrite } from '@/hooks/core/useWrite';
import { translateError } from '@/locales/translateError';
import type { StockCountCreate } from '@/models/stockCounts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStartStockCountMutation } from '@/services/entities/stockCounts';

/** The limit of `product_ids` in `POST /stock-counts`. */
const MAX_PRODUCT_COUNT = 500;

export type CountScope = 'center' | 'products';

export function useNewCountForm() {
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const { t } = useTranslation('stockCounts');
  const [scope, setScope] = useState<CountScope>('center');
  const [productIds, setProductIds] = useState<string[]>([]);
  const [startCount] = useStartStockCountMutation();
  const openCount = (countId: string) => navigation.replace('StockCount', { countId });

  const start = useWrite({
    send: (body: StockCountCreate, idempotencyKey) => startCount({ body, idempotencyKey }).unwrap(),
    onSuccess: (count) => openCount(count.id),
    onError(error) {
      if (error.code !== 'already_being_counted') return false;
      showToast({
        message: translateError(error, 'stockCounts'),
        tone: 'error',
        action: {
          label: t('new.openExisting'),
          onPress: () => openCount(String(error.params.stock_count_id)),
        },
      });
      return true;
    },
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
    disabledReason: offlineReason ?? getDisabledReason(),
    isPending: start.isPending,
    startCount: () => start.submit({ product_ids: scope === 'center' ? null : productIds }),
  };
}
