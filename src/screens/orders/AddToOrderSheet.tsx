import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useAddToOrderForm } from '@/hooks/orders/useAddToOrderForm';
import { ControlledSupplierSelect } from '@/screens/suppliers/ControlledSupplierSelect';
import { useGetProductSuggestionQuery } from '@/services/entities/orders';
import { joinDetails } from '@/utils/text';

import { formatOrderedQuantities, formatPackSize, formatSupply } from './orderTexts';

interface AddToOrderSheetProps {
  product: { id: string; name: string };
  onClose: () => void;
}

export function AddToOrderSheet({ product, onClose }: AddToOrderSheetProps) {
  const { t } = useTranslation('orders');
  const offlineReason = useOfflineReason(t('offline'));
  const query = useGetProductSuggestionQuery(product.id, { refetchOnMountOrArgChange: true });
  const suggestion = query.data;
  const { control, submit, isSubmitting } = useAddToOrderForm(product.id, suggestion, onClose);
  const orderedText = suggestion && formatOrderedQuantities(suggestion);

  return (
    <BottomSheet
      title={product.name}
      subtitle={suggestion && joinDetails(formatSupply(suggestion), formatPackSize(suggestion))}
      onClose={onClose}
      footer={
        <FormFooter
          primary={{
            label: t('addToOrder.submit'),
            icon: 'add-shopping-cart',
            disabled: !suggestion,
            loading: isSubmitting,
            onPress: submit,
          }}
          disabledReason={offlineReason}
        />
      }
    >
      {suggestion ? (
        <>
          <ControlledQuantityStepper
            control={control}
            name="quantity"
            unit={suggestion.unit}
            step={suggestion.pack_size ?? undefined}
          />
          {orderedText ? <Notice tone="info" icon="local-shipping" message={orderedText} /> : null}
          <ControlledSupplierSelect control={control} name="supplier_id" />
        </>
      ) : (
        <QueryPlaceholder query={query} rowCount={2} />
      )}
    </BottomSheet>
  );
}
