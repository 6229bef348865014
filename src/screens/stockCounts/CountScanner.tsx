import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedProduct } from '@/models/scan';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';
import { RecalledLotSheet } from '@/screens/scan/RecalledLotSheet';

import { CountSheet } from './CountSheet';

/** Opens the count form of each scanned product, and returns to the camera after it. */
export function CountScanner({ countId, onClose }: { countId: string; onClose: () => void }) {
  const { t } = useTranslation('stockCounts');
  const [product, setProduct] = useState<ScannedProduct | null>(null);
  const closeSheet = () => setProduct(null);
  const { lot, expiry_date = null } = product?.scan ?? {};

  return (
    <ProductScannerModal
      title={t('scanPackage')}
      isPaused={product !== null}
      onProduct={setProduct}
      onClose={onClose}
    >
      {product?.recall_id && (
        <RecalledLotSheet product={product} recallId={product.recall_id} onClose={closeSheet} />
      )}
      {product && !product.recall_id && (
        <CountSheet
          countId={countId}
          productId={product.id}
          scannedLot={lot ? { lot, expiry_date } : undefined}
          onClose={closeSheet}
        />
      )}
    </ProductScannerModal>
  );
}
