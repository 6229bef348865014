import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useWrite } from '@/hooks/core/useWrite';
import { useRole } from '@/hooks/session/useRole';
import type { OrderDetail } from '@/models/orders';
import { NoticeAction } from '@/screens/documents/NoticeAction';
import { AddSupplierEmailAction } from '@/screens/suppliers/AddSupplierEmailAction';
import { useResendOrderEmailMutation } from '@/services/entities/orders';

import { getNoEmailReason } from './orderTexts';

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
  const noEmailReason = getNoEmailReason(order);
  const message = t(`email.${status}Message`, { email: order.email_recipient });
  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`email.${status}Title`)}
      message={status === 'none' && noEmailReason ? noEmailReason : message}
    >
      {canManage && !noEmailReason && status !== 'queued' && (
        <NoticeAction
          tone={APPEARANCES[status].tone}
          icon="send"
          label={t(status === 'none' ? 'send.byEmail' : 'email.resend')}
          loading={resend.isPending}

          onPress={resend.submit}
        />
      )}
      {canManage && order.is_email_configured && !order.supplier_email && (
        <AddSupplierEmailAction supplierId={order.supplier_id} tone={APPEARANCES[status].tone} />
      )}
    </Notice>
  );
}
