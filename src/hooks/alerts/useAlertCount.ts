import { useGetDashboardQuery } from '@/services/entities/alerts';

/** The length of the Alerts list, or 0 until it is known. */
export function useAlertCount(): number {
  const { data } = useGetDashboardQuery();
  return data ? data.below_min_count + data.expiring_batch_count : 0;
}
