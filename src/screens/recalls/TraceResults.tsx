import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/components/data/QueryPlaceholder';
import { RecordList } from '@/components/data/RecordList';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import type { TracedProduct } from '@/models/recalls';
import { flattenPages } from '@/services/core/pagination';
import { useGetTracedMovementsInfiniteQuery } from '@/services/entities/recalls';

import { TracedMovementCard } from './TracedMovementCard';
import { TracedProductCard } from './TracedProductCard';

interface TraceResultsProps {
  lot: string;
  /** Undefined until `traceQuery` has data. */
  products: TracedProduct[] | undefined;
  traceQuery: QueryState;
}

export function TraceResults({ lot, products, traceQuery }: TraceResultsProps) {
  const { t } = useTranslation('recalls');
  const movementsQuery = useGetTracedMovementsInfiniteQuery(lot, {
    refetchOnMountOrArgChange: true,
  });
  const movements = movementsQuery.currentData && flattenPages(movementsQuery.currentData);
  const hasSeveralNames = new Set(products?.map((product) => product.product_name)).size > 1;

  const query = {
    ...movementsQuery,
    error: movementsQuery.error ?? traceQuery.error,
    refetch: () => Promise.all([traceQuery.refetch(), movementsQuery.refetch()]),
  };
  const header = (
    <Stack gap="sm">
      <SectionHeading title={t('trace.whereItIs')} />
      {products?.map((product) => (
        <TracedProductCard key={product.product_id} product={product} />
      ))}
      <SectionHeading title={t('trace.history')} />
    </Stack>
  );

  return (
    <RecordList
      items={products && movements}
      query={query}
      header={products?.length ? header : null}
      renderItem={({ item }) => (
        <TracedMovementCard movement={item} showsProduct={hasSeveralNames} />
      )}
      empty={{
        icon: 'search-off',
        title: t('trace.notFound', { lot }),
        message: t('trace.notFoundHint'),
      }}
    />
  );
}
