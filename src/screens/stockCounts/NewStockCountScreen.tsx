import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { RecordList } from '@/components/data/RecordList';
import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SearchField } from '@/components/form/SearchField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { Stack } from '@/components/layout/Stack';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useNewCountForm, type CountScope } from '@/hooks/stockCounts/useNewCountForm';
import type { Product } from '@/models/products';

const SCOPES: CountScope[] = ['center', 'products'];

interface ProductChoiceProps {
  product: Product;
  checked: boolean;
  onToggle: (productId: string) => void;
}

const ProductChoice = memo(function ProductChoice({
  product,
  checked,
  onToggle,
}: ProductChoiceProps) {
  return (
    <RowGroup>
      <ChoiceRow
        kind="checkbox"
        label={product.name}
        description={product.sku}
        checked={checked}
        onPress={() => onToggle(product.id)}
      />
    </RowGroup>
  );
});

export function NewStockCountScreen() {
  const { t } = useTranslation(['stockCounts', 'products']);
  const center = useActiveCenter();
  const { query, search, setSearch, matches } = useProductSearch();
  const form = useNewCountForm();
  const isChoosing = form.scope === 'products';
  const label =
    isChoosing && form.productIds.length > 0
      ? t('new.startProducts', { count: form.productIds.length })
      : t('new.start');

  return (
    <PageLayout
      title={t('new.title')}
      subtitle={center.name}
      scrollable={!isChoosing}
      toolbar={
        <Stack gap="sm">
          <SegmentedControl
            label={t('new.scope')}
            options={SCOPES.map((value) => ({ value, label: t(`new.scopes.${value}`) }))}
            value={form.scope}
            onChange={form.setScope}
          />
          {isChoosing && (
            <SearchField
              value={search}
              onChangeText={setSearch}
              placeholder={t('products:search.placeholder')}
            />
          )}
        </Stack>
      }
      footer={
        <FormFooter
          disabledReason={form.disabledReason}
          primary={{ label, loading: form.isPending, onPress: form.startCount }}
        />
      }
    >
      {isChoosing ? (
        <RecordList
          items={matches}
          query={query}
          renderItem={({ item }) => (
            <ProductChoice
              product={item}
              checked={form.productIds.includes(item.id)}
              onToggle={form.toggleProduct}
            />
          )}
          empty={{ icon: 'inventory', title: t('errors.no_products_to_count') }}
          isFiltered={Boolean(query.data?.length)}
          onClearFilters={() => setSearch('')}
        />
      ) : (
        <EmptyState
          icon="fact-check"
          title={t('new.centerTitle')}
          message={t('new.centerMessage')}
        />
      )}
    </PageLayout>
  );
}
