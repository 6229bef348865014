import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { FocusScrollView } from '@/components/layout/FocusScrollView';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { OrderValues } from '@/hooks/orders/orderValues';
import type { OrderLines } from '@/hooks/orders/useOrderLines';
import { LinesHeading } from '@/screens/documents/LinesHeading';
import { NoticeAction } from '@/screens/documents/NoticeAction';
import { ControlledSupplierSelect } from '@/screens/suppliers/ControlledSupplierSelect';
import { spacing } from '@/styles/tokens';

import { AddOrderLineButtons } from './AddOrderLineButtons';
import { OrderLineCard } from './OrderLineCard';

interface OrderLineListProps {
  control: Control<OrderValues>;
  orderLines: OrderLines;
}

/** The body of the order editor. It is virtualized, because Suggest can add hundreds of lines. */
export function OrderLineList({ control, orderLines }: OrderLineListProps) {
  const { t } = useTranslation('orders');
  const { lines, supplierId, markedLineCount, removeLine } = orderLines;

  const header = (
    <Stack gap="sm">
      <ControlledSupplierSelect control={control} name="supplierId" />
      <AppButton
        variant="tinted"
        size="medium"
        icon="playlist-add"
        label={t('editor.suggest')}
        loading={orderLines.isSuggesting}
        onPress={orderLines.suggestLines}
      />
      <LinesHeading lineCount={lines.length} />
      {markedLineCount > 0 && (
        <Notice tone="warning" message={t('editor.marked', { count: markedLineCount })}>
          <NoticeAction
            tone="warning"
            icon="playlist-remove"
            label={t('editor.removeMarked', { count: markedLineCount })}
            onPress={orderLines.removeMarkedLines}
          />
        </Notice>
      )}
    </Stack>
  );

  return (
    <FlatList
      data={lines}
      windowSize={7}
      removeClippedSubviews={false}
      renderScrollComponent={(props) => <FocusScrollView {...props} />}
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
      ListFooterComponent={<AddOrderLineButtons orderLines={orderLines} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.sm },
});
