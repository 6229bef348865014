import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderLines } from '@/hooks/orders/useOrderLines';
import { AddLineButtons } from '@/screens/documents/AddLineButtons';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';

/** Adds a product by search, or by scanning the package that has run out. */
export function AddOrderLineButtons({ orderLines }: { orderLines: OrderLines }) {
  const { t } = useTranslation('orders');
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <AddLineButtons
        loading={orderLines.isAddingProduct}
        onSelect={({ id }) => orderLines.addProduct(id)}
        onScan={() => setIsScanning(true)}
      />
      <ProductScannerModal
        visible={isScanning}
        title={t('editor.scanTitle')}
        onClose={() => setIsScanning(false)}
        onProduct={({ id }) => {
          setIsScanning(false);
          void orderLines.addProduct(id);
        }}
      />
    </>
  );
}
