import type { Schemas } from './api';

export type Recall = Schemas['RecallResponse'];
export type RecallSummary = Schemas['RecallSummaryResponse'];
export type RecallRequest = Schemas['RecallRequest'];
export type RecallCoverage = Schemas['RecallCoverageResponse'];
export type RecallTarget = Schemas['RecallTargetResponse'];
export type UncoveredEntry = Schemas['UncoveredResponse'];
export type LotTrace = Schemas['LotTraceResponse'];
export type TracedProduct = Schemas['TracedProductResponse'];
export type TracedMovement = Schemas['TracedMovementResponse'];
