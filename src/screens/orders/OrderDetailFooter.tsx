import { useTranslation } from 'react-i18next';

import type { AppButtonProps } from '@/components/buttons/AppButton';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useShareOrderPdf } from '@/hooks/orders/useShareOrderPdf';
import { useRole } from '@/hooks/session/useRole';
import { findPendingNote, type OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function OrderDetailFooter({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const offlineReason = useOfflineReason(t('offline'));
  const { sharePdf, isSharing } = useShareOrderPdf(order);
  const params = { orderId: order.id };
  const pendingNote = findPendingNote(order);

  function getNextAction(): AppButtonProps | null {
    if (pendingNote) {
      return {
        label: t('checkDelivery'),
        icon: 'fact-check',
        onPress: () => navigation.navigate('NoteVerification', { noteId: pendingNote.id }),
      };
    }
    if (order.is_open) {
      return {
        label: t('recordDelivery'),
        icon: 'receipt-long',
        onPress: () => navigation.navigate('NewDeliveryNote', params),
      };
    }
    if (order.status === 'draft' && canManage) {
      return {
        label: t('editDraft'),
        icon: 'edit',
        onPress: () => navigation.replace('OrderEditor', params),
      };
    }
    return null;
  }

  const nextAction = getNextAction();
  const shareAction = {
    label: t('sharePdf'),
    disabled: offlineReason !== null,
    loading: isSharing,
    onPress: sharePdf,
  };
  return (
    <FormFooter
      primary={nextAction ?? { ...shareAction, variant: 'tinted', icon: 'picture-as-pdf' }}
      secondary={nextAction ? shareAction : undefined}
      disabledReason={offlineReason}
    />
  );
}
