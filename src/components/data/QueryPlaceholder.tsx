import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

export interface QueryState {
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

interface QueryPlaceholderProps {
  query: QueryState;
  rowCount?: number;
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query, rowCount }: QueryPlaceholderProps) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList rowCount={rowCount} />
  );
}
