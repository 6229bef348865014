import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { OrderValues } from '@/hooks/orders/orderValues';
import type { OrderLines } from '@/hooks/orders/useOrderLines';
import { CardList } from '@/screens/documents/CardList';
import { LinesHeading } from '@/screens/documents/LinesHeading';
import { NoticeAction } from '@/screens/documents/NoticeAction';
import { ControlledSupplierSelect } from '@/screens/suppliers/ControlledSupplierSelect';

import { AddOrderLineButtons } from './AddOrderLineButtons';
import { OrderLineCard } from './OrderLineCard';

interface OrderLineListProps {
  control: Control<OrderValues>;
  orderLines: OrderLines;
}

/** The body of the order editor. */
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
    <CardList
      data={lines}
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
