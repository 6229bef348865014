import { MovementsScreen } from '@/screens/movements/MovementsScreen';

import type { ScreenMap } from '../types';

export type MovementRoutes = {
  Movements: { productId?: string } | undefined;
};

export const movementScreens: ScreenMap<MovementRoutes> = { Movements: MovementsScreen };
