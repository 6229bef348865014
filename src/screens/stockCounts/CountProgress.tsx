import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { StockCount } from '@/models/stockCounts';

export function CountProgress({ count }: { count: StockCount }) {
  const { t } = useTranslation('stockCounts');
  const label = t('progress', { counted: count.counted_product_count, total: count.product_count });
  return (
    <Row gap="md">
      <Stack fill>
        <ProgressBar ratio={count.counted_product_count / count.product_count} tone="success" />
      </Stack>
      <AppText variant="captionStrong">{label}</AppText>
    </Row>
  );
}
