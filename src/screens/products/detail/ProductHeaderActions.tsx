import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { ActionMenu } from '@/components/dialogs/ActionMenu';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useRole } from '@/hooks/session/useRole';
import { useCountProductAction } from '@/hooks/stockCounts/useCountProductAction';
import type { Product } from '@/models/products';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isPositiveQuantity } from '@/utils/quantities';

interface ProductHeaderActionsProps {
  product: Product;
  onRecordEntry: () => void;
}

export function ProductHeaderActions({ product, onRecordEntry }: ProductHeaderActionsProps) {
  const { t } = useTranslation(['products', 'stockCounts']);
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const countProduct = useCountProductAction(product.id);
  const disabledReason = useOfflineReason();
  const canTransfer = canManage && isPositiveQuantity(product.total_quantity);
  const openEditor = () => navigation.navigate('ProductEditor', { productId: product.id });
  const openTransfer = () =>
    navigation.navigate('NewTransfer', { lines: [{ product, lotChoice: null, quantity: '1' }] });
  return (
    <>
      <IconButton icon="edit" color="primary" label={t('actions.edit')} onPress={openEditor} />
      <ActionMenu
        title={product.name}
        actions={[
          {
            label: t('detail.recordEntry'),
            icon: 'south-west',
            disabledReason,
            onPress: onRecordEntry,
          },
          {
            label: t('stockCounts:countProduct'),
            icon: 'fact-check',
            disabledReason,
            onPress: countProduct,
          },
          canTransfer && {
            label: t('detail.transfer'),
            icon: 'swap-horiz',
            disabledReason,
            onPress: openTransfer,
          },
        ]}
      />
    </>
  );
}
