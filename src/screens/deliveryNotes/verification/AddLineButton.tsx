import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import type { LineActions } from '@/hooks/deliveryNotes/useLineActions';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';

export function AddLineButton({ lineActions }: { lineActions: LineActions }) {
  const { t } = useTranslation('deliveryNotes');
  const [isSearching, setIsSearching] = useState(false);
  return (
    <>
      <AppButton
        variant="dashed"
        icon="add"
        label={t('line.addProduct')}
        onPress={() => setIsSearching(true)}
      />
      <ProductSearchSheet
        visible={isSearching}
        onSelect={(product) => {
          setIsSearching(false);
          lineActions.addLine({ product_id: product.id, received_quantity: '1' });
        }}
        onClose={() => setIsSearching(false)}
      />
    </>
  );
}
