import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Order, OrderLine } from '@/models/orders';
import { spacing } from '@/styles/tokens';
import { formatQuantity, getQuantityRatio, isPositiveQuantity } from '@/utils/quantities';

export function ReceivedLineRow({ line, order }: { line: OrderLine; order: Order }) {
  const { t } = useTranslation('orders');
  const hasReceipts = order.status === 'partially_received' || order.status === 'received';
  const isComplete = !isPositiveQuantity(line.outstanding_quantity);
  const quantity = formatQuantity(line.outstanding_quantity);
  return (
    <Stack accessible gap="sm" style={styles.row}>
      <Row>
        <AppText variant="label" fill>
          {line.product_name}
        </AppText>
        <QuantityText quantity={line.quantity} unit={line.unit} />
      </Row>
      {hasReceipts && (
        <>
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
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
