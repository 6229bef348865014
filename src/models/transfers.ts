import type { Schemas } from './api';

export type Transfer = Schemas['TransferResponse'];
export type TransferSummary = Schemas['TransferSummaryResponse'];
export type TransferLine = Schemas['TransferLineResponse'];
export type TransferDestination = Schemas['TransferDestinationResponse'];
export type TransferRequest = Schemas['TransferRequest'];
export type TransferConfirmationRequest = Schemas['TransferConfirmationRequest'];
export type TransferFilter = Partial<Pick<TransferSummary, 'status' | 'direction'>>;
