import { LotTraceScreen } from '@/screens/recalls/LotTraceScreen';
import { NewRecallScreen } from '@/screens/recalls/NewRecallScreen';
import { RecallDetailScreen } from '@/screens/recalls/RecallDetailScreen';
import type { RecallAddress } from '@/services/entities/recalls';

import type { ScreenMap } from '../types';

export type RecallRoutes = {
  /** `productId` is the product that Recall starts from, if several have the lot. */
  LotTrace: { productId?: string; lot?: string } | undefined;
  NewRecall: { centerId: string; productId: string; productName: string; lot: string };
  RecallDetail: RecallAddress;
};

export const recallScreens: ScreenMap<RecallRoutes> = {
  LotTrace: LotTraceScreen,
  NewRecall: NewRecallScreen,
  RecallDetail: RecallDetailScreen,
};
