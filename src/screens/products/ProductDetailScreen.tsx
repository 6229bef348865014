import { useProduct } from '@/hooks/products/useProduct';
import type { ScreenProps } from '@/navigation/types';

import { ProductPage } from './detail/ProductPage';
import { ProductPlaceholder } from './ProductPlaceholder';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  const { product, isDeleted, query, refresh } = useProduct(route.params.productId);
  return product ? (
    <ProductPage product={product} onRefresh={refresh} />
  ) : (
    <ProductPlaceholder query={query} isDeleted={isDeleted} />
  );
}
