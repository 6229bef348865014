import type { AlertKind } from '@/models/alerts';
import { flattenPages } from '@/services/core/pagination';
import { alertsApi, useGetAlertsInfiniteQuery } from '@/services/entities/alerts';

/** The open alerts of `kind`. Until they load, and offline, they come from the unfiltered list. */
export function useAlerts(kind: AlertKind | undefined) {
  const query = useGetAlertsInfiniteQuery({ kind });
  const { data: unfilteredPages } = alertsApi.endpoints.getAlerts.useInfiniteQueryState({});
  if (query.currentData && !query.isError)
    return { query, alerts: flattenPages(query.currentData) };

  // An empty part of an incomplete list does not mean that there is no alert of `kind`.
  const isComplete = unfilteredPages?.pages.at(-1)?.next_cursor === null;
  const pages = isComplete ? unfilteredPages : query.currentData;
  return {
    query,
    alerts: pages && flattenPages(pages).filter((alert) => !kind || alert.kind === kind),
  };
}
