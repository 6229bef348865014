import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useWrite } from '@/hooks/core/useWrite';
import { useRole } from '@/hooks/session/useRole';
import type { OrderDetail } from '@/models/orders';
import { useResendOrderEmailMutation } from '@/services/entities/orders';
import { spacing } from '@/styles/tokens';

import { getEmailObstacle } from './orderTexts';

const APPEARANCES = {
  none: { tone: 'neutral', icon: 'unsubscribe' },
  queued: { tone: 'info', icon: 'schedule-send' },
  sent: { tone: 'success', icon: 'mark-email-read' },
  failed: { tone: 'danger', icon: 'error-outline' },
} as const;

export function OrderEmailNotice({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const { canManage } = useRole();
  const [resendEmail] = useResendOrderEmailMutation();
  const resend = useWrite({
    send: (_input, idempotencyKey) => resendEmail({ orderId: order.id, idempotencyKey }).unwrap(),
  });

  const status = order.email_status ?? 'none';
  const obstacle = getEmailObstacle(order);
  const message = t(`email.${status}Message`, { email: order.email_recipient });
  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`email.${status}Title`)}
      message={status === 'none' && obstacle ? obstacle : message}
    >
      {canManage && !obstacle && status !== 'queued' && (
        <AppButton
          variant="text"
          tone={APPEARANCES[status].tone}
          icon="send"
          label={t(status === 'none' ? 'send.byEmail' : 'email.resend')}
          loading={resend.isPending}
          style={styles.action}
          onPress={resend.submit}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
