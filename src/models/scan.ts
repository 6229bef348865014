import type { Schemas } from './api';

export type ScanMode = 'entry' | 'exit';

export type Scan = Schemas['ScanResponse'];
export type ScannedProduct = Schemas['ScannedProductResponse'];
export type OpenDocuments = Schemas['OpenDocumentsResponse'];
export type BarcodeRequest = Schemas['BarcodeRequest'];
export type EntryRequest = Schemas['EntryRequest'];
export type ExitRequest = Schemas['ExitRequest'];
export type ExitPreview = Schemas['ExitPreviewResponse'];
export type AllocatedLot = Schemas['AllocatedLot'];

/** A scanned text and the server's answer for it. */
export interface ScanResult {
  code: string;
  product: ScannedProduct;
}
