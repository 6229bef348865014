import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/data/ListRow';
import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { showToast } from '@/components/dialogs/toast';
import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useWrite } from '@/hooks/core/useWrite';
import type { OrderDetail, OrderSend } from '@/models/orders';
import { AddSupplierEmailAction } from '@/screens/suppliers/AddSupplierEmailAction';
import { useGetOrderQuery, useSendOrderMutation } from '@/services/entities/orders';
import { formatQuantity } from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

import { getNoEmailReason } from './orderTexts';

interface SendOrderSheetProps {
  orderId: string;
  onClose: () => void;
  onSent?: () => void;
}

/** Shows what will be sent, and to whom. The server refuses a draft that has changed since. */
export function SendOrderSheet({ orderId, onClose, onSent }: SendOrderSheetProps) {
  const { t } = useTranslation('orders');
  const offlineReason = useOfflineReason(t('offline'));
  const query = useGetOrderQuery(orderId, { refetchOnMountOrArgChange: true });
  const [sendOrder, { originalArgs }] = useSendOrderMutation();
  const write = useWrite<OrderSend, OrderDetail>({
    send: (body) => sendOrder({ orderId, body }).unwrap(),
    onSuccess({ number, email_status }) {
      onClose();
      showToast({ message: t(email_status ? 'send.emailed' : 'send.marked', { number }) });
      onSent?.();
    },
  });

  const order = query.data;
  if (!order) {
    return (
      <BottomSheet title={t('send.review')} onClose={onClose}>
        <QueryPlaceholder query={query} rowCount={2} />
      </BottomSheet>
    );
  }

  const noEmailReason = getNoEmailReason(order);
  const buildAction = (withEmail: boolean) => ({
    label: t(withEmail ? 'send.byEmail' : 'send.markOnly'),
    loading: write.isPending && originalArgs?.body.send_email === withEmail,
    onPress: () => write.submit({ send_email: withEmail, expected_updated_at: order.updated_at }),
  });

  return (
    <BottomSheet
      title={t('send.title', { number: order.number })}
      subtitle={order.supplier_name}
      onClose={onClose}
      footer={
        <FormFooter
          primary={{ ...buildAction(!noEmailReason), icon: noEmailReason ? 'check' : 'send' }}
          secondary={noEmailReason ? undefined : buildAction(false)}
          disabledReason={offlineReason}
        />
      }
    >
      {noEmailReason ? (
        <Notice tone="warning" title={noEmailReason} message={t('send.shareHint')}>
          {order.is_email_configured && (
            <AddSupplierEmailAction supplierId={order.supplier_id} tone="warning" />
          )}
        </Notice>
      ) : (
        <Notice
          icon="mail-outline"
          message={t('send.recipient', { email: order.supplier_email })}
        />
      )}
      <RowGroup>
        {order.lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.product_name}
            value={formatQuantity(line.quantity)}
            valueCaption={formatUnit(line.unit, line.quantity)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
