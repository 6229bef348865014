import { skipToken } from '@reduxjs/toolkit/query';

import type { OpenDocuments, ScanResult } from '@/models/scan';
import { useGetOpenDocumentsQuery } from '@/services/entities/scan';

/** A scan's result already holds them; a product that was chosen by name needs a request. */
export function useOpenDocuments(
  productId: string,
  result?: ScanResult,
): OpenDocuments | undefined {
  const { currentData } = useGetOpenDocumentsQuery(result ? skipToken : productId);
  return result?.product ?? currentData;
}
