import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/form/FilterChips';
import { SearchField } from '@/components/form/SearchField';
import type { useCountProducts } from '@/hooks/stockCounts/useCountProducts';
import type { CountFilter, StockCount } from '@/models/stockCounts';

import { CountProgress } from './CountProgress';

interface CountToolbarProps {
  count: StockCount;
  list: ReturnType<typeof useCountProducts>;
}

export function CountToolbar({ count, list }: CountToolbarProps) {
  const { t } = useTranslation(['stockCounts', 'products']);
  const productCounts: [CountFilter, number][] = [
    ['uncounted', count.product_count - count.counted_product_count],
    ['counted', count.counted_product_count],
    ['differences', count.difference_count],
  ];
  return (
    <>
      <CountProgress count={count} />
      {count.product_count > 1 && (
        <>
          <SearchField
            value={list.search}
            onChangeText={list.setSearch}
            placeholder={t('products:search.placeholder')}
          />
          <FilterChips<CountFilter | null>
            options={productCounts.map(([value, productCount]) => ({
              value,
              label: t(`filters.${value}`),
              count: productCount,
            }))}
            value={list.isSearching ? null : list.filter}
            onChange={(filter) => {
              list.setSearch('');
              list.setFilter(filter);
            }}
          />
        </>
      )}
    </>
  );
}
