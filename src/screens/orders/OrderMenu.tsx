import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/dialogs/ActionMenu';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { type OrderEnding, useOrderEnding } from '@/hooks/orders/useOrderEnding';
import { useShareOrderPdf } from '@/hooks/orders/useShareOrderPdf';
import { useRole } from '@/hooks/session/useRole';
import { findPendingNote, type OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface OrderMenuProps {
  order: OrderDetail;
  hasUnsavedChanges?: boolean;
  onEnded: (ending: OrderEnding) => void;
}

export function OrderMenu({ order, hasUnsavedChanges, onEnded }: OrderMenuProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { canManage, isAdmin } = useRole();
  const { sharePdf } = useShareOrderPdf(order);
  const { requestedEnding, setRequestedEnding, confirmEnding, isEnding } = useOrderEnding(
    order,
    onEnded,
  );
  const { number, status } = order;
  const pendingNote = findPendingNote(order);

  const buildEndingAction = (ending: OrderEnding) => ({
    label: t(`${ending}.action`),
    tone: 'danger' as const,
    disabledReason:
      pendingNote && t('errors.order_has_pending_note', { note_number: pendingNote.note_number }),
    onPress: () => setRequestedEnding(ending),
  });

  return (
    <>
      <ActionMenu
        title={t('named', { number })}
        actions={[
          {
            label: t('sharePdf'),
            icon: 'picture-as-pdf',
            disabledReason: hasUnsavedChanges ? t('editor.saveFirst') : null,
            onPress: sharePdf,
          },
          pendingNote &&
            order.is_open && {
              label: t('recordAnotherDelivery'),
              icon: 'receipt-long',
              onPress: () => navigation.navigate('NewDeliveryNote', { orderId: order.id }),
            },
          canManage &&
            (status === 'draft' || status === 'sent') && {
              ...buildEndingAction('cancel'),
              icon: 'block',
            },
          canManage &&
            status === 'partially_received' &&
            order.is_open && { ...buildEndingAction('close'), icon: 'lock' },
          isAdmin &&
            (status === 'draft' || status === 'cancelled') && {
              ...buildEndingAction('delete'),
              icon: 'delete',
            },
        ]}
      />
      {requestedEnding && (
        <ConfirmModal
          title={t(`${requestedEnding}.title`, { number })}
          message={t(
            requestedEnding === 'cancel' && status === 'sent'
              ? 'cancel.sentMessage'
              : `${requestedEnding}.message`,
          )}
          confirmLabel={t(`${requestedEnding}.action`)}
          cancelLabel={t('keep')}
          tone="danger"
          loading={isEnding}
          onConfirm={() => confirmEnding(requestedEnding)}
          onCancel={() => setRequestedEnding(null)}
        />
      )}
    </>
  );
}
