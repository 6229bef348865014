import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import type { ScanResult } from '@/models/scan';
import { type ApiError, toApiError } from '@/services/core/apiError';
import { useDevice } from '@/services/dependencies';
import { useLookUpBarcodeMutation } from '@/services/entities/scan';

import { useSerialQueue } from './useSerialQueue';

export interface UnknownCode {
  code: string;
  /** The part of `code` that a product stores. */
  productCode: string;
}

interface ProductScannerOptions {
  /** While true, a code can only add a lot or an expiry to the last result. */
  isFormOpen: boolean;
  /** Called for each product, and again when a second barcode completes it. */
  onResult: (result: ScanResult) => void;
}

export type ProductScanner = ReturnType<typeof useProductScanner>;

/** Resolves scanned codes to products, and merges the barcodes of a split label in either order. */
export function useProductScanner(options: ProductScannerOptions) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const [lookUpBarcode] = useLookUpBarcodeMutation();
  // The code of the last result, if that lacks a lot or an expiry.
  const [incompleteCode, setIncompleteCode] = useState<string>();
  // A lot barcode that was read before its product barcode.
  const [heldCode, setHeldCode] = useState<string>();
  const [unknownCode, setUnknownCode] = useState<UnknownCode | null>(null);
  // Both barcodes of a label can be in one frame.
  const queue = useSerialQueue(options.isFormOpen ? completeLastResult : findProduct);

  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  function reportResult(result: ScanResult) {
    const { recall_id, scan } = result.product;
    haptics.vibrate(recall_id ? 'error' : 'success');
    setIncompleteCode(scan.lot && scan.expiry_date ? undefined : result.code);
    setHeldCode(undefined);
    setUnknownCode(null);
    latestOptions.current.onResult(result);
  }

  function reportError(code: string, error: ApiError) {
    const productCode = error.params.product_code;
    haptics.vibrate('warning');
    if (error.code === 'missing_product_code') setHeldCode(code);
    else if (typeof productCode === 'string') setUnknownCode({ code, productCode });
    else if (error.code !== 'cancelled')
      showToast({ message: translateError(error, 'scan'), tone: 'error' });
  }

  async function findProduct(code: string) {
    let response = await lookUpBarcode({ code, secondaryCode: heldCode });
    if (response.error && toApiError(response.error).code === 'label_mismatch') {
      response = await lookUpBarcode({ code });
    }
    if (response.data) reportResult({ code, product: response.data });
    else reportError(code, toApiError(response.error));
  }

  /** Ignores a failure, because any other package can come into view while a form is open. */
  async function completeLastResult(secondaryCode: string) {
    if (incompleteCode === undefined || secondaryCode === incompleteCode) return;
    const { data: product } = await lookUpBarcode({ code: incompleteCode, secondaryCode });
    if (product && latestOptions.current.isFormOpen)
      reportResult({ code: incompleteCode, product });
  }

  function retryUnknownCode() {
    if (unknownCode) queue.enqueue(unknownCode.code);
    setUnknownCode(null);
  }

  // The user may be returning from the editor, where they created a product with the code.
  useEffect(() => navigation.addListener('focus', retryUnknownCode));

  return {
    submitCode: queue.enqueue,
    isLookingUp: queue.isProcessing,
    isFormOpen: options.isFormOpen,
    acceptsCodes: options.isFormOpen ? incompleteCode !== undefined : unknownCode === null,
    isAwaitingProductCode: heldCode !== undefined,
    unknownCode,
    retryUnknownCode,
    /** Forgets every code, such as before a product is chosen by name. */
    reset() {
      setIncompleteCode(undefined);
      setHeldCode(undefined);
      setUnknownCode(null);
    },
  };
}
