import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { showToast } from '@/components/dialogs/toast';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/core/useWrite';
import type { Product } from '@/models/products';
import { useDeleteProductMutation } from '@/services/entities/products';
import { isPositiveQuantity } from '@/utils/quantities';

interface DeleteProductButtonProps {
  product: Product;
  onDeleted: () => void;
}

export function DeleteProductButton({ product, onDeleted }: DeleteProductButtonProps) {
  const { t } = useTranslation('products');
  const [deleteProduct] = useDeleteProductMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = product;
  const write = useWrite({
    send: () => deleteProduct(product.id).unwrap(),
    onSuccess() {
      showToast({ message: t('editor.deleted', { name }) });
      onDeleted();
    },
    onError: () => setIsConfirming(false),
  });

  function getDisabledReason() {
    if (isPositiveQuantity(product.total_quantity)) return t('errors.product_has_stock');
    return isPositiveQuantity(product.on_order_quantity) ? t('editor.stillOnOrder') : null;
  }

  const disabledReason = getDisabledReason();
  return (
    <Stack gap="sm">
      <AppButton
        variant="tinted"
        tone="danger"
        size="medium"
        icon="delete"
        label={t('editor.delete')}
        disabled={disabledReason !== null}
        onPress={() => setIsConfirming(true)}
      />
      {disabledReason && (
        <AppText variant="caption" color="secondary" align="center">
          {disabledReason}
        </AppText>
      )}
      <ConfirmModal
        visible={isConfirming}
        tone="danger"
        title={t('editor.deleteTitle', { name })}
        message={t('editor.deleteMessage')}
        confirmLabel={t('actions.delete')}
        loading={write.isPending}
        onConfirm={write.submit}
        onCancel={() => setIsConfirming(false)}
      />
    </Stack>
  );
}
