import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'Alert',
  'Batch',
  'Center',
  'Dashboard',
  'DeliveryNote',
  'Forecast',
  'Movement',
  'Order',
  'Product',
  'Profile',
  'Recall',
  'StockCount',
  'Supplier',
  'Transfer',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/**
 * Holds the data of one user in one center: the store resets it when either changes.
 * Each file in `services/entities` injects the endpoints of one resource.
 */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
