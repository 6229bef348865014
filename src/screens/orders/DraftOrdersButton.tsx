import { useTranslation } from 'react-i18next';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import { useRole } from '@/hooks/session/useRole';
import type { DraftsBySupplier } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDraftOrdersBySupplierMutation } from '@/services/entities/orders';

/** Drafts everything below minimum and opens the drafts. Staff see nothing. */
export function DraftOrdersButton(buttonProps: Partial<AppButtonProps>) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const [draftOrders] = useDraftOrdersBySupplierMutation();
  const write = useWrite<void, DraftsBySupplier>({
    send: (_input, idempotencyKey) => draftOrders({ idempotencyKey }).unwrap(),
    onSuccess({ order_ids: { length: count }, unassigned_product_count: unassignedProductCount }) {
      if (count > 0) showToast({ message: t('bySupplier.done', { count }) });
      else if (unassignedProductCount === 0)
        showToast({ message: t('bySupplier.nothing'), tone: 'info' });
      navigation.navigate('Orders', { filter: 'draft', unassignedProductCount });
    },
  });

  if (!canManage) return null;
  return (
    <AppButton
      variant="tinted"
      icon="playlist-add"
      label={t('bySupplier.action')}
      loading={write.isPending}
      onPress={write.submit}
      {...buttonProps}
    />
  );
}
