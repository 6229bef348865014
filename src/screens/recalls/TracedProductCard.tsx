import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QuantityText } from '@/components/ui/QuantityText';
import { StatusPill } from '@/components/ui/StatusPill';
import type { TracedProduct } from '@/models/recalls';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatExpiryDate } from '@/utils/dates';
import { isPositiveQuantity } from '@/utils/quantities';

import { RecallStatusPill } from './RecallStatusPill';

/** What became of the lot in one center. A recalled one opens its recall. */
export function TracedProductCard({ product }: { product: TracedProduct }) {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const today = useToday();
  const { recall_id: recallId, center_id: centerId, in_transit_quantity: inTransit } = product;

  return (
    <Card
      onPress={
        recallId ? () => navigation.navigate('RecallDetail', { recallId, centerId }) : undefined
      }
    >
      <Stack gap="none">
        <Row align="flex-start">
          <AppText variant="bodyStrong" fill>
            {product.center_name}
          </AppText>
          <QuantityText quantity={product.remaining_quantity} unit={product.unit} />
        </Row>
        <AppText variant="small">{product.product_name}</AppText>
        <AppText variant="caption" color="secondary">
          {formatExpiryDate(product.expiry_date, today)}
        </AppText>
      </Stack>
      <Row wrap>
        <AppText variant="caption" color="secondary" fill>
          {t('trace.totals', { received: product.received_quantity, used: product.used_quantity })}
        </AppText>
        {isPositiveQuantity(inTransit) && (
          <StatusPill
            icon="local-shipping"
            tone="info"
            label={t('trace.inTransit', { inTransit })}
          />
        )}
        {recallId && <RecallStatusPill />}
        {recallId && <AppIcon name="chevron-right" color="secondary" />}
      </Row>
    </Card>
  );
}
