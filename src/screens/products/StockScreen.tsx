import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';

import { AddButton } from '@/components/buttons/AddButton';
import { RecordList } from '@/components/data/RecordList';
import { FilterChips } from '@/components/form/FilterChips';
import { SearchField } from '@/components/form/SearchField';
import { PageLayout } from '@/components/layout/PageLayout';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { Product, ProductFilter } from '@/models/products';
import type { TabScreenProps } from '@/navigation/types';
import { DraftOrdersButton } from '@/screens/orders/DraftOrdersButton';
import { TabHeader } from '@/screens/shared/TabHeader';
import { filterProducts } from '@/utils/productSearch';

import { StockRow } from './StockRow';

const FILTERS = [undefined, 'below_min', 'expiring', 'above_max'] as const;

export function StockScreen({ navigation, route }: TabScreenProps<'StockTab'>) {
  const { t } = useTranslation('products');
  const { canManage } = useRole();
  const isOnline = useIsOnline();
  const { query, search, setSearch, matches } = useProductSearch();
  const filter = route.params?.filter;
  const items = useMemo(() => matches && filterProducts(matches, filter), [matches, filter]);
  const hasProducts = Boolean(query.data?.length);

  // The search and the filter survive opening a product, but not a change of tab.
  useEffect(() =>
    navigation.addListener('blur', () => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== 'StockTab') clearFilters();
    }),
  );

  const setFilter = (nextFilter: ProductFilter | undefined) =>
    navigation.setParams({ filter: nextFilter });
  function clearFilters() {
    setSearch('');
    setFilter(undefined);
  }

  const openEditor = () => navigation.navigate('ProductEditor');
  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Product>) => <StockRow product={item} onPress={openProduct} />,
    [openProduct],
  );

  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`status.${value ?? 'all'}`),
    count: matches && filterProducts(matches, value).length,
  }));
  const toolbar = query.data?.length !== 0 && (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('search.placeholder')} />
      <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <PageLayout header={<TabHeader title={t('list.title')} />} toolbar={toolbar}>
      <RecordList
        items={items}
        query={query}
        renderItem={renderRow}
        header={
          isOnline && filter === 'below_min' && items?.length ? (
            <DraftOrdersButton size="medium" />
          ) : null
        }
        isFiltered={hasProducts}
        onClearFilters={clearFilters}
        empty={{
          icon: 'inventory',
          title: t('list.emptyTitle'),
          message: t(canManage ? 'list.emptyMessage' : 'list.emptyMessageForStaff'),
          action: { label: t('list.add'), icon: 'add', onPress: openEditor },
          secondaryAction: canManage
            ? { label: t('list.import'), onPress: () => navigation.navigate('ImportProducts') }
            : undefined,
        }}
      />
      {hasProducts && <AddButton label={t('list.add')} onPress={openEditor} />}
    </PageLayout>
  );
}
