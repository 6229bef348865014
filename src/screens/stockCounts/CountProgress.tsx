import { useTranslation } from 'react-i18next';

import type { StockCount } from '@/models/stockCounts';
import { ProgressRow } from '@/screens/documents/ProgressRow';

export function CountProgress({ count }: { count: StockCount }) {
  const { t } = useTranslation('stockCounts');
  const label = t('progress', { counted: count.counted_product_count, total: count.product_count });
  return (
    <ProgressRow
      ratio={count.counted_product_count / count.product_count}
      label={label}
      tone="success"
    />
  );
}
