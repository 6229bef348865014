import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import type { TransferLineValues } from '@/hooks/transfers/transferValues';
import type { ScannedProduct } from '@/models/scan';
import { AddLineButtons } from '@/screens/documents/AddLineButtons';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';

export function AddTransferLineButtons({ onAdd }: { onAdd: (line: TransferLineValues) => void }) {
  const { t } = useTranslation('transfers');
  const [isScanning, setIsScanning] = useState(false);

  function addScannedProduct({
    id,
    name,
    unit,
    unit_count,
    recall_id,
    scan: { lot },
  }: ScannedProduct) {
    if (recall_id) return showToast({ message: t('form.recalled', { lot }), tone: 'error' });
    setIsScanning(false);
    onAdd({ product: { id, name, unit }, lotChoice: lot ? { lot } : null, quantity: unit_count });
  }

  return (
    <>
      <AddLineButtons
        onSelect={({ id, name, unit }) =>
          onAdd({ product: { id, name, unit }, lotChoice: null, quantity: '1' })
        }
        onScan={() => setIsScanning(true)}
      />
      <ProductScannerModal
        visible={isScanning}
        title={t('form.scanTitle')}
        onProduct={addScannedProduct}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
