import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { ExitRequest } from '@/models/scan';
import { usePreviewExitQuery } from '@/services/entities/scan';
import type { Quantity } from '@/utils/quantities';

export type LotChoice = 'scanned' | 'proposed';
export type ExpiredChoice = 'skip' | 'confirm';

interface ExitAllocationOptions {
  productId: string;
  /** Null while the typed quantity is invalid. */
  quantity: Quantity | null;
  scannedLot: string | null;
}

export type ExitAllocation = ReturnType<typeof useExitAllocation>;

function usePreview(request: ExitRequest | null) {
  const query = usePreviewExitQuery(request ?? skipToken, { refetchOnMountOrArgChange: true });
  // `data` outlives a change of `request`, which keeps the sheet's height steady while loading.
  const preview = request && !query.error ? query.data : undefined;
  return {
    request,
    preview,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

/** The server's allocation for an exit, and the choices that the user must make about it. */
export function useExitAllocation({ productId, quantity, scannedLot }: ExitAllocationOptions) {
  const [lotChoice, setLotChoice] = useState<LotChoice | null>(null);
  const [expiredChoice, setExpiredChoice] = useState<ExpiredChoice | null>(null);

  const skipsExpired = expiredChoice === 'skip';
  const request = quantity ? { product_id: productId, quantity, skip_expired: skipsExpired } : null;
  const proposed = usePreview(request);
  const proposedLot = proposed.preview?.allocation.at(0);
  const hasLotConflict =
    scannedLot !== null &&
    proposedLot !== undefined &&
    proposedLot.lot.toLowerCase() !== scannedLot.toLowerCase();
  const scanned = usePreview(request && hasLotConflict ? { ...request, lot: scannedLot } : null);

  const selected = hasLotConflict && lotChoice === 'scanned' ? scanned : proposed;
  const needsLotChoice = hasLotConflict && lotChoice === null;
  const usesExpired = !needsLotChoice && Boolean(selected.preview?.uses_expired);

  return {
    ...selected,
    isFetching: proposed.isFetching || selected.isFetching,
    lotConflict: hasLotConflict ? { scannedLot, scanned, proposedLot } : null,
    lotChoice,
    needsLotChoice,
    /** True if the user takes another package than the one that was scanned. */
    replacesPackage: hasLotConflict && lotChoice === 'proposed',
    offersExpiredChoice: usesExpired || skipsExpired,
    expiredChoice,
    needsExpiredChoice: usesExpired && expiredChoice === null,
    chooseExpired(choice: ExpiredChoice | null) {
      setExpiredChoice(choice);
      // An expired package in hand cannot supply in-date stock.
      if (choice === 'skip' && selected === scanned) setLotChoice('proposed');
    },
    chooseLot(choice: LotChoice) {
      setLotChoice(choice);
      if (!skipsExpired) setExpiredChoice(null);
    },
  };
}
