import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { RowGroup } from '@/components/data/RowGroup';
import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { useRole } from '@/hooks/session/useRole';
import type { Alert } from '@/models/alerts';
import { AddToOrderButton } from '@/screens/orders/AddToOrderButton';
import { sizes } from '@/styles/tokens';
import { formatCalendarDate } from '@/utils/dates';
import { isPositiveQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

import { URGENCY_STYLES } from './alertPresentation';
import { AlertRow } from './AlertRow';

interface AlertCardProps {
  alert: Alert;
  onDiscard: (alert: Alert) => void;
}

export const AlertCard = memo(function AlertCard({ alert, onDiscard }: AlertCardProps) {
  const { t } = useTranslation('alerts');
  const { canManage } = useRole();
  const isOnOrder = alert.kind === 'below_min' && isPositiveQuantity(alert.on_order_quantity);
  const hasFooter = canManage || isOnOrder || alert.kind === 'expiring';

  return (
    <RowGroup>
      <AlertRow alert={alert} />
      {hasFooter && (
        <Row wrap style={styles.footer}>
          {alert.expiry_date && (
            <StatusPill
              label={formatCalendarDate(alert.expiry_date)}
              icon="event"
              tone={URGENCY_STYLES[alert.urgency].tone}
            />
          )}
          {isOnOrder && (
            <StatusPill
              label={t('onOrder', {
                quantity: formatQuantityWithUnit(alert.on_order_quantity, alert.unit),
              })}
              icon="local-shipping"
              tone="info"
            />
          )}
          {alert.urgency === 'expired' ? (
            <AppButton
              variant="text"
              tone="danger"
              icon="delete-outline"
              label={t('discard')}
              accessibilityLabel={t('discardProduct', { name: alert.product_name })}
              onPress={() => onDiscard(alert)}
              style={styles.action}
            />
          ) : (
            <AddToOrderButton
              product={{ id: alert.product_id, name: alert.product_name }}
              variant="text"
              size="medium"
              style={styles.action}
            />
          )}
        </Row>
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  footer: { minHeight: sizes.touchTarget, alignContent: 'center', rowGap: 0 },
  action: { marginLeft: 'auto' },
});
