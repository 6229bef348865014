import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { useRole } from '@/hooks/session/useRole';

import { AddToOrderSheet } from './AddToOrderSheet';

interface AddToOrderButtonProps extends Partial<AppButtonProps> {
  product: { id: string; name: string };
}

/** Staff see nothing. */
export function AddToOrderButton({ product, ...buttonProps }: AddToOrderButtonProps) {
  const { t } = useTranslation('orders');
  const { canManage } = useRole();
  const [isOpen, setIsOpen] = useState(false);
  if (!canManage) return null;
  return (
    <>
      <AppButton
        variant="tinted"
        icon="add-shopping-cart"
        label={t('addToOrder.title')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <AddToOrderSheet product={product} onClose={() => setIsOpen(false)} />}
    </>
  );
}
