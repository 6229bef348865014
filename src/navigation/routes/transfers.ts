import type { TransferValues } from '@/hooks/transfers/transferValues';
import { AtRiskScreen } from '@/screens/forecasts/AtRiskScreen';
import { NewTransferScreen } from '@/screens/transfers/NewTransferScreen';
import { TransferDetailScreen } from '@/screens/transfers/TransferDetailScreen';
import { TransfersScreen } from '@/screens/transfers/TransfersScreen';

import type { ScreenMap } from '../types';

export type TransferRoutes = {
  Transfers: undefined;
  /** The parameters prefill the form. */
  NewTransfer: Partial<TransferValues> | undefined;
  TransferDetail: { transferId: string };
  AtRisk: undefined;
};

export const transferScreens: ScreenMap<TransferRoutes> = {
  Transfers: TransfersScreen,
  NewTransfer: NewTransferScreen,
  TransferDetail: TransferDetailScreen,
  AtRisk: AtRiskScreen,
};
