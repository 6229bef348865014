import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewNoteLines } from '@/hooks/deliveryNotes/useNewNoteLines';
import type { ScannedProduct } from '@/models/scan';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';
import { RecalledLotSheet } from '@/screens/scan/RecalledLotSheet';

import { ScannedQuantitySheet } from './ScannedQuantitySheet';

interface NewLineScannerProps {
  noteLines: NewNoteLines;
  onClose: () => void;
}

export function NewLineScanner({ noteLines, onClose }: NewLineScannerProps) {
  const { t } = useTranslation(['deliveryNotes', 'documents']);
  const [product, setProduct] = useState<ScannedProduct | null>(null);
  return (
    <ProductScannerModal
      title={t('form.scanTitle')}
      subtitle={t('documents:lineCount', { count: noteLines.lines.length })}
      isPaused={product !== null}
      onProduct={(scanned) =>
        setProduct(scanned.recall_id || noteLines.acceptScan(scanned) ? scanned : null)
      }
      onClose={onClose}
    >
      {product?.recall_id && (
        <RecalledLotSheet
          product={product}
          recallId={product.recall_id}
          onClose={() => setProduct(null)}
        />
      )}
      {product && !product.recall_id && (
        <ScannedQuantitySheet
          product={product}
          onAdd={(quantity) => {
            noteLines.addScannedProduct(product, quantity);
            setProduct(null);
          }}
          onClose={() => setProduct(null)}
        />
      )}
    </ProductScannerModal>
  );
}
