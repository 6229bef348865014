import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { PageLayout } from '@/components/layout/PageLayout';
import { useProduct } from '@/hooks/products/useProduct';
import type { ScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

import { FieldsSection } from './detail/FieldsSection';
import { HistorySection } from './detail/HistorySection';
import { LotsSection } from './detail/LotsSection';
import { StockSummaryCard } from './detail/StockSummaryCard';
import { ProductPlaceholder } from './ProductPlaceholder';

export function ProductDetailScreen({ navigation, route }: ScreenProps<'ProductDetail'>) {
  const { productId } = route.params;
  const { t } = useTranslation('products');
  const { product, isDeleted, query, refresh } = useProduct(productId);
  if (!product) return <ProductPlaceholder query={query} isDeleted={isDeleted} />;

  return (
    <PageLayout
      scrollable
      title={product.name}
      subtitle={joinDetails(product.sku, product.supplier_name)}
      onRefresh={refresh}
      actions={
        <IconButton
          icon="edit"
          color="primary"
          label={t('actions.edit')}
          onPress={() => navigation.navigate('ProductEditor', { productId })}
        />
      }
    >
      <StockSummaryCard product={product} />
      <LotsSection product={product} />
      <HistorySection productId={productId} />
      <FieldsSection product={product} />
    </PageLayout>
  );
}
