import type { ReactNode } from 'react';

import { useProductScanner } from '@/hooks/scan/useProductScanner';
import type { ScannedProduct } from '@/models/scan';

import { ProductScannerView } from './ProductScannerView';
import type { ScannerModalProps } from './ScannerModal';
import { ScannerTitle, ScannerWindow } from './ScannerWindow';

interface ProductScannerModalProps extends Omit<ScannerModalProps, 'onScan'> {
  /** The scanner stays open until its parent hides it. */
  onProduct: (product: ScannedProduct) => void;
  /**
   * True while a form shows the last product. No other product is reported, but the second barcode
   * of a split label reports the same product again, with its lot and expiry.
   */
  isPaused?: boolean;
  /** Sheets that open over the camera. */
  children?: ReactNode;
}

function OpenProductScanner({
  title,
  subtitle,
  isPaused = false,
  onProduct,
  onClose,
  children,
}: ProductScannerModalProps) {
  const scanner = useProductScanner({
    isFormOpen: isPaused,
    onResult: ({ product }) => onProduct(product),
  });
  return (
    <ScannerWindow onClose={onClose}>
      <ProductScannerView
        scanner={scanner}
        header={<ScannerTitle title={title} subtitle={subtitle} />}
      />
      {children}
    </ScannerWindow>
  );
}

/** Scans products of the active center, and offers to create or link one for an unknown code. */
export function ProductScannerModal({ visible = true, ...scannerProps }: ProductScannerModalProps) {
  return visible ? <OpenProductScanner {...scannerProps} /> : null;
}
