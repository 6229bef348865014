import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Product } from '@/models/products';
import { spacing } from '@/styles/tokens';
import { formatRelativeDate, type CalendarDate } from '@/utils/dates';
import { isPositiveQuantity } from '@/utils/quantities';

function ExpiryPill({ expiryDate }: { expiryDate: CalendarDate }) {
  const { t } = useTranslation('products');
  const today = useToday();
  return expiryDate < today ? (
    <StatusPill tone="danger" icon="event-busy" label={t('status.expiredLot')} />
  ) : (
    <StatusPill
      tone="warning"
      icon="schedule"
      label={t('status.expires', { when: formatRelativeDate(expiryDate, today) })}
    />
  );
}

interface StockStatusPillsProps {
  product: Product;
  /** Off where the batches are listed with their own expiry. Expired stock always shows. */
  showsExpiring?: boolean;
}

export function StockStatusPills({ product, showsExpiring = true }: StockStatusPillsProps) {
  const { t } = useTranslation('products');
  const hasExpiryPill = showsExpiring
    ? product.is_expiring
    : isPositiveQuantity(product.expired_quantity);
  const expiryDate = hasExpiryPill ? product.next_expiry_date : null;
  const hasStock = isPositiveQuantity(product.total_quantity);
  const hasWarning = product.is_below_min || product.is_above_max || expiryDate !== null;
  return (
    <Row wrap gap="xs" justify="flex-end" style={styles.pills}>
      {isPositiveQuantity(product.on_order_quantity) && (
        <StatusPill tone="info" icon="local-shipping" label={t('status.onOrder')} />
      )}
      {expiryDate && <ExpiryPill expiryDate={expiryDate} />}
      {product.is_below_min && (
        <StatusPill tone="danger" icon="arrow-downward" label={t('status.below_min')} />
      )}
      {product.is_above_max && (
        <StatusPill tone="info" icon="arrow-upward" label={t('status.above_max')} />
      )}
      {!hasWarning && hasStock && (
        <StatusPill tone="success" icon="check" label={t('status.inStock')} />
      )}
      {!hasWarning && !hasStock && (
        <StatusPill tone="neutral" icon="remove" label={t('status.noStock')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { flexGrow: 1, flexShrink: 1, marginLeft: spacing.xs },
});
