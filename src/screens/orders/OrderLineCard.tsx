import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { type OrderValues, prefersOtherSupplier } from '@/hooks/orders/orderValues';
import type { ProductSupply } from '@/models/orders';
import { spacing } from '@/styles/tokens';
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
  const { field, fieldState } = useController({ control, name: `lines.${index}.quantity` });
  const { product_name: name, on_order_quantity: onOrderQuantity } = product;
  return (
    <Card gap="xs">
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill>
          {name}
        </AppText>
        <IconButton
          icon="close"
          color="secondary"
          label={t('editor.removeLine', { name })}
          style={styles.remove}
          onPress={() => onRemove(index)}
        />
      </Row>
      <Row>
        <Stack gap="xs" fill align="flex-start">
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
        </Stack>
        <QuantityStepper
          size="compact"
          label={t('editor.quantityOf', { name })}
          unit={product.unit}
          step={product.pack_size ?? undefined}
          value={field.value}
          onChange={field.onChange}
        />
      </Row>
      {fieldState.error && (
        <AppText variant="captionStrong" color="danger" align="right" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The touch target extends over the card's padding, and stops short of the stepper.
  remove: { marginTop: -spacing.md, marginBottom: -spacing.xs, marginRight: -spacing.md },
});
