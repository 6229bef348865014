import { alerts } from './alerts';
import { common } from './common';
import { deliveryNotes } from './deliveryNotes';
import { documents } from './documents';
import { forecasts } from './forecasts';
import { home } from './home';
import { movements } from './movements';
import { orders } from './orders';
import { products } from './products';
import { recalls } from './recalls';
import { scan } from './scan';
import { session } from './session';
import { settings } from './settings';
import { spreadsheets } from './spreadsheets';
import { stockCounts } from './stockCounts';
import { suppliers } from './suppliers';
import { transfers } from './transfers';

export const en = {
  common,
  alerts,
  deliveryNotes,
  documents,
  forecasts,
  home,
  movements,
  orders,
  products,
  recalls,
  scan,
  session,
  settings,
  spreadsheets,
  stockCounts,
  suppliers,
  transfers,
};
