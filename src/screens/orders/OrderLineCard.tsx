import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { type OrderValues, prefersOtherSupplier } from '@/hooks/orders/orderValues';
import type { ProductSupply } from '@/models/orders';
import { EditableLineCard } from '@/screens/documents/EditableLineCard';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';

import { formatPackSize, formatSupply } from './orderTexts';

interface OrderLineCardProps {
  control: Control<OrderValues>;
  index: number;
  product: ProductSupply;
  supplierId: string;
  onRemove: (index: number) => void;
}

export const OrderLineCard = memo(function OrderLineCard({
  control,
  index,
  product,
  supplierId,
  onRemove,
}: OrderLineCardProps) {
  const { t } = useTranslation('orders');
  const quantity = useController({ control, name: `lines.${index}.quantity` });
  const { on_order_quantity: onOrderQuantity } = product;
  return (
    <EditableLineCard
      productName={product.product_name}
      unit={product.unit}
      step={product.pack_size ?? undefined}
      quantity={quantity}
      onRemove={() => onRemove(index)}
    >
      <AppText variant="caption" color="secondary">
        {formatSupply(product)}
      </AppText>
      {product.pack_size ? (
        <AppText variant="caption" color="secondary">
          {formatPackSize(product)}
        </AppText>
      ) : null}
      {isPositiveQuantity(onOrderQuantity) && (
        <StatusPill
          icon="local-shipping"
          tone="info"
          label={t('supply.onOrder', { quantity: formatQuantity(onOrderQuantity) })}
        />
      )}
      {prefersOtherSupplier(product, supplierId) && (
        <StatusPill icon="storefront" tone="warning" label={t('supply.otherSupplier')} />
      )}
    </EditableLineCard>
  );
});
