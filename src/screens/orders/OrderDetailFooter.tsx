import { useTranslation } from 'react-i18next';

import type { AppButtonProps } from '@/components/buttons/AppButton';
import { FormFooter } from '@/components/layout/FormFooter';
import { useShareOrderPdf } from '@/hooks/orders/useShareOrderPdf';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { OrderDetail } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function OrderDetailFooter({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const isOnline = useIsOnline();
  const { sharePdf, isSharing } = useShareOrderPdf(order);
  const params = { orderId: order.id };

  function getNextAction(): AppButtonProps | null {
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
    disabled: !isOnline,
    loading: isSharing,
    onPress: sharePdf,
  };
  return (
    <FormFooter
      primary={nextAction ?? { ...shareAction, variant: 'tinted', icon: 'picture-as-pdf' }}
      secondary={nextAction ? shareAction : undefined}
      disabledReason={isOnline ? null : t('offline')}
    />
  );
}
