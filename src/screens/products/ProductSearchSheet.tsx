import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { ListRow } from '@/components/data/ListRow';
import { RecordList } from '@/components/data/RecordList';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { SearchField } from '@/components/form/SearchField';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import type { Product } from '@/models/products';
import { spacing } from '@/styles/tokens';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface ProductSearchSheetProps {
  visible?: boolean;
  title?: string;
  /** The sheet stays open until its parent hides it. */
  onSelect: (product: Product) => void;
  /** Offers to create a product when the search finds none, and receives the searched text. */
  onCreate?: (name: string) => void;
  onClose: () => void;
}

const MatchRow = memo(function MatchRow({
  product,
  onSelect,
}: Pick<ProductSearchSheetProps, 'onSelect'> & { product: Product }) {
  const { t } = useTranslation('products');
  const quantity = formatQuantityWithUnit(product.total_quantity, product.unit);
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.sku, t('search.inStock', { quantity }))}
      onPress={() => onSelect(product)}
    />
  );
});

function ProductSearch({
  onSelect,
  onCreate,
}: Pick<ProductSearchSheetProps, 'onSelect' | 'onCreate'>) {
  const { t } = useTranslation('products');
  const { query, search, setSearch, matches } = useProductSearch();
  return (
    <>
      <View style={styles.inset}>
        <SearchField
          autoFocus
          value={search}
          onChangeText={setSearch}
          placeholder={t('search.placeholder')}
        />
      </View>
      <RecordList
        items={matches}
        query={query}
        renderItem={({ item }) => <MatchRow product={item} onSelect={onSelect} />}
        empty={{
          icon: 'inventory',
          title: t('search.emptyTitle'),
          message: t('search.emptyMessage'),
        }}
        isFiltered={Boolean(query.data?.length)}
        contentContainerStyle={styles.list}
      />
      {onCreate && matches?.length === 0 && (
        <View style={styles.inset}>
          <AppButton icon="add" label={t('list.add')} onPress={() => onCreate(search.trim())} />
        </View>
      )}
    </>
  );
}

/** Picks one product of the active center by name, SKU or barcode. Works offline. */
export function ProductSearchSheet({
  visible,
  title,
  onClose,
  ...searchProps
}: ProductSearchSheetProps) {
  const { t } = useTranslation('products');
  return (
    <BottomSheet
      visible={visible}
      title={title ?? t('search.title')}
      scrollable={false}
      fullHeight
      onClose={onClose}
    >
      <ProductSearch {...searchProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
