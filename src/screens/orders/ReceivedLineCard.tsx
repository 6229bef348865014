import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/data/ListRow';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Order, OrderLine } from '@/models/orders';
import { spacing } from '@/styles/tokens';
import { formatQuantity, getQuantityRatio, isPositiveQuantity } from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

export function ReceivedLineCard({ line, order }: { line: OrderLine; order: Order }) {
  const { t } = useTranslation('orders');
  const hasReceipts = order.status === 'partially_received' || order.status === 'received';
  const isComplete = !isPositiveQuantity(line.outstanding_quantity);
  const quantity = formatQuantity(line.outstanding_quantity);
  return (
    <Card accessible style={styles.card}>
      <ListRow
        title={line.product_name}
        value={formatQuantity(line.quantity)}
        valueCaption={formatUnit(line.unit, line.quantity)}
      />
      {hasReceipts && (
        <Stack gap="sm" style={styles.progress}>
          <ProgressBar
            ratio={getQuantityRatio(line.received_quantity, line.quantity)}
            tone={isComplete ? 'success' : 'primary'}
          />
          <Row wrap justify="space-between">
            <AppText variant="caption" color="secondary">
              {t('line.received', {
                received: formatQuantity(line.received_quantity),
                ordered: formatQuantity(line.quantity),
              })}
            </AppText>
            {isComplete && <StatusPill icon="check" tone="success" label={t('line.complete')} />}
            {!isComplete && order.is_open && (
              <StatusPill
                icon="local-shipping"
                tone="info"
                label={t('line.outstanding', { quantity })}
              />
            )}
            {!isComplete && !order.is_open && (
              <StatusPill icon="block" tone="neutral" label={t('line.closed', { quantity })} />
            )}
          </Row>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own padding.
  card: { gap: 0, paddingVertical: 0 },
  progress: { paddingBottom: spacing.md },
});
