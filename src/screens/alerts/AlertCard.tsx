import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { RowGroup } from '@/components/data/RowGroup';
import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Alert } from '@/models/alerts';
import { AddToOrderButton } from '@/screens/orders/AddToOrderButton';
import { spacing } from '@/styles/tokens';

import { getAlertPill } from './alertPresentation';
import { AlertRow } from './AlertRow';

interface AlertCardProps {
  alert: Alert;
  onDiscard: (alert: Alert) => void;
}

export const AlertCard = memo(function AlertCard({ alert, onDiscard }: AlertCardProps) {
  const { t } = useTranslation('alerts');
  const product = { id: alert.product_id, name: alert.product_name };

  return (
    <RowGroup>
      <AlertRow alert={alert} />
      <Row>
        <Row fill style={styles.status}>
          <StatusPill {...getAlertPill(alert)} />
        </Row>
        {alert.urgency === 'expired' ? (
          <AppButton
            variant="text"
            tone="danger"
            icon="delete-outline"
            label={t('discard')}
            accessibilityLabel={t('discardProduct', { name: product.name })}
            onPress={() => onDiscard(alert)}
          />
        ) : (
          <AddToOrderButton
            product={product}
            variant="text"
            accessibilityLabel={t('orderProduct', { name: product.name })}
          />
        )}
      </Row>
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
});
