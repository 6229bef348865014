import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { showToast } from '@/components/dialogs/toast';
import { Row } from '@/components/layout/Row';
import type { LotChoice, TransferLineValues } from '@/hooks/transfers/transferValues';
import type { Product } from '@/models/products';
import type { ScannedProduct } from '@/models/scan';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';
import type { Quantity } from '@/utils/quantities';

export function AddLineButtons({ onAdd }: { onAdd: (line: TransferLineValues) => void }) {
  const { t } = useTranslation('transfers');
  const [openPicker, setOpenPicker] = useState<'search' | 'scanner' | null>(null);
  const closePicker = () => setOpenPicker(null);

  function addProduct(
    { id, name, unit }: Product,
    quantity: Quantity,
    lotChoice: LotChoice | null,
  ) {
    closePicker();
    onAdd({ product: { id, name, unit }, lotChoice, quantity });
  }

  function addScannedProduct(product: ScannedProduct) {
    const { lot } = product.scan;
    if (product.recall_id) showToast({ message: t('form.recalled', { lot }), tone: 'error' });
    else addProduct(product, product.unit_count, lot ? { lot } : null);
  }

  return (
    <Row align="stretch">
      <AppButton
        variant="dashed"
        icon="add"
        label={t('form.addProduct')}
        style={styles.search}
        onPress={() => setOpenPicker('search')}
      />
      <AppButton
        variant="dashed"
        icon="qr-code-scanner"
        label={t('form.scan')}
        onPress={() => setOpenPicker('scanner')}
      />
      {openPicker === 'search' && (
        <ProductSearchSheet
          title={t('form.addProduct')}
          onSelect={(product) => addProduct(product, '1', null)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'scanner' && (
        <ProductScannerModal
          title={t('form.scanTitle')}
          onProduct={addScannedProduct}
          onClose={closePicker}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
