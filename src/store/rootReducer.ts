import { combineSlices } from '@reduxjs/toolkit';

import { api } from '@/services/core/api';

import { connectionSlice } from './connectionSlice';
import { sessionSlice } from './sessionSlice';
import { writesSlice } from './writesSlice';

export const rootReducer = combineSlices(api, sessionSlice, connectionSlice, writesSlice);
