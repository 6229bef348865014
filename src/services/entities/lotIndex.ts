import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Lot, ProductLot } from '@/models/stock';

import { api } from '../core/api';
import { fetchAllPages } from '../core/pagination';
import { LatestRequests } from './LatestRequests';

export type ApiThunk = ThunkAction<
  void,
  { api: ReturnType<typeof api.reducer> },
  unknown,
  UnknownAction
>;

/** The lots in FEFO order, by product id. A product without stock has no entry. */
type LotIndex = Partial<Record<string, ProductLot[]>>;

const LOT_INDEX_TAG = { type: 'Product', id: 'LOT_INDEX' } as const;

/** Drops the fields that repeat the product, so that the index fits in the offline cache. */
function buildLotIndex(lots: Lot[]): LotIndex {
  const index: LotIndex = {};
  for (const { product_id, lot, expiry_date, quantity, is_expired, is_expiring } of lots) {
    (index[product_id] ??= []).push({ lot, expiry_date, quantity, is_expired, is_expiring });
  }
  return index;
}

export const lotIndexApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Every lot of the center, so that any product shows its batches offline. */
    getLotIndex: build.query<LotIndex, void>({
      async queryFn(_argument, _queryApi, _options, sendRequest) {
        const result = await fetchAllPages<Lot>(sendRequest, { url: '/lots' });
        return 'data' in result ? { data: buildLotIndex(result.data) } : result;
      },
      providesTags: [LOT_INDEX_TAG],
    }),
    /** A mutation, because its result is merged into `getLotIndex` and not cached on its own. */
    fetchLotsByProductIds: build.mutation<Lot[], string[]>({
      queryFn: (productIds, _queryApi, _options, sendRequest) =>
        fetchAllPages<Lot>(sendRequest, { url: '/lots', params: { product_id: productIds } }),
    }),
  }),
});

const latestRequests = new LatestRequests();

export function patchLotIndex(productIds: string[]): ApiThunk {
  return async (dispatch) => {
    // A download that is in progress may have read these lots before they changed.
    await dispatch(lotIndexApi.util.getRunningQueryThunk('getLotIndex', undefined));

    const request = dispatch(
      lotIndexApi.endpoints.fetchLotsByProductIds.initiate(productIds, { track: false }),
    );
    latestRequests.track(request.requestId, productIds);
    const { data: lots } = await request;
    if (!lots) {
      dispatch(api.util.invalidateTags([LOT_INDEX_TAG]));
      return;
    }

    const changes = buildLotIndex(lots);
    dispatch(
      lotIndexApi.util.updateQueryData('getLotIndex', undefined, (draft) => {
        for (const id of latestRequests.filterCurrent(request.requestId, productIds))
          draft[id] = changes[id];
      }),
    );
  };
}
