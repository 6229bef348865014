import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ServiceContext } from '@/services/core/baseQuery';

import type { QueryStorage } from './QueryStorage';
import type { rootReducer } from './rootReducer';

export interface StoreContext extends ServiceContext {
  queryStorage: QueryStorage;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
