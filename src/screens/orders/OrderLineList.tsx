import { useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import type { OrderValues } from '@/hooks/orders/orderValues';
import type { OrderLines } from '@/hooks/orders/useOrderLines';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { SupplierSelect } from '@/screens/suppliers/SupplierSelect';
import { spacing } from '@/styles/tokens';

import { OrderLineCard } from './OrderLineCard';

interface OrderLineListProps {
  control: Control<OrderValues>;
  orderLines: OrderLines;
}

/** The body of the order editor. It is virtualized, because Suggest can add hundreds of lines. */
export function OrderLineList({ control, orderLines }: OrderLineListProps) {
  const { t } = useTranslation('orders');
  const [isSearching, setIsSearching] = useState(false);
  const { lines, supplierId, markedLineCount, removeLine } = orderLines;

  const header = (
    <Stack gap="sm">
      <Controller
        control={control}
        name="supplierId"
        render={({ field, fieldState }) => (
          <SupplierSelect
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <AppButton
        variant="tinted"
        size="medium"
        icon="playlist-add"
        label={t('editor.suggest')}
        loading={orderLines.isSuggesting}
        onPress={orderLines.suggestLines}
      />
      <SectionHeading title={t('products')} detail={t('lineCount', { count: lines.length })} />
      {markedLineCount > 0 && (
        <AppButton
          variant="text"
          icon="playlist-remove"
          label={t('editor.removeMarked', { count: markedLineCount })}
          style={styles.removeMarked}
          onPress={orderLines.removeMarkedLines}
        />
      )}
    </Stack>
  );

  return (
    <>
      <FlatList
        data={lines}
        windowSize={7}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <OrderLineCard
            control={control}
            index={index}
            product={item.product}
            supplierId={supplierId}
            onRemove={removeLine}
          />
        )}
        ListFooterComponent={
          <AppButton
            variant="dashed"
            icon="add"
            label={t('editor.addProduct')}
            loading={orderLines.isAddingProduct}
            onPress={() => setIsSearching(true)}
          />
        }
      />
      {isSearching && (
        <ProductSearchSheet
          title={t('editor.addProduct')}
          onClose={() => setIsSearching(false)}
          onSelect={(product) => {
            setIsSearching(false);
            void orderLines.addProduct(product.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.sm },
  removeMarked: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
