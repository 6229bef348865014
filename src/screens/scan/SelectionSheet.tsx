import { useState } from 'react';

import type { ScanMode } from '@/models/scan';

import { EntrySheet } from './EntrySheet';
import { ExitSheet } from './ExitSheet';
import { RecalledLotSheet } from './RecalledLotSheet';
import type { ProductSheetProps } from './StockFormSheet';

interface SelectionSheetProps extends ProductSheetProps {
  mode: ScanMode;
}

/** The form of `mode`, or the warning that replaces it for a recalled lot. */
export function SelectionSheet({ mode, ...sheetProps }: SelectionSheetProps) {
  // Applies to this package only, so that the next scan is an exit again.
  const [isEntryRequested, setIsEntryRequested] = useState(false);
  const scannedProduct = sheetProps.result?.product;
  if (scannedProduct?.recall_id) {
    return (
      <RecalledLotSheet
        product={scannedProduct}
        recallId={scannedProduct.recall_id}
        onClose={sheetProps.onClose}
      />
    );
  }
  return mode === 'entry' || isEntryRequested ? (
    <EntrySheet {...sheetProps} />
  ) : (
    <ExitSheet {...sheetProps} onRecordEntry={() => setIsEntryRequested(true)} />
  );
}
