import { useState } from 'react';

import type { DeliveryNote } from '@/models/deliveryNotes';
import type { ScannedProduct } from '@/models/scan';

import { findLineForScan, isSameLot, isUnchecked } from './lineSelection';
import type { LineForm } from './useLineForm';

/** Takes each scanned package to its line, until every line is checked. */
export function useLineScanner(lineForm: LineForm, isInitiallyOpen: boolean) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [product, setProduct] = useState<ScannedProduct | null>(null);

  function showScannedLine(scanned: ScannedProduct) {
    lineForm.saveEdits(({ lines }) => {
      const line = findLineForScan(lines, scanned.id, scanned.scan.lot);
      lineForm.openLine(line);
      if (line && !isAnotherLot(scanned, line.lot)) lineForm.fillFromScan(scanned.scan);
      setProduct(scanned);
    });
  }

  function close() {
    setProduct(null);
    setIsOpen(false);
  }

  function continueAfterCheck({ lines }: DeliveryNote) {
    if (lines.some(isUnchecked)) setProduct(null);
    else close();
  }

  return {
    isOpen,
    /** The package whose line is shown over the camera. */
    product,
    open: () => setIsOpen(true),
    close,
    resume: () => setProduct(null),
    showScannedLine,
    continueAfterCheck,
  };
}

export function isAnotherLot({ scan }: ScannedProduct, lineLot: string): boolean {
  return Boolean(scan.lot && lineLot && !isSameLot(scan.lot, lineLot));
}

export type LineScanner = ReturnType<typeof useLineScanner>;
