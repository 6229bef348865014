import { useProduct } from '@/hooks/products/useProduct';
import type { ScreenProps } from '@/navigation/types';

import { ProductForm } from './editor/ProductForm';
import { ProductPlaceholder } from './ProductPlaceholder';

function ExistingProductEditor({ productId }: { productId: string }) {
  const { product, isDeleted, query } = useProduct(productId);
  return product ? (
    <ProductForm product={product} />
  ) : (
    <ProductPlaceholder query={query} isDeleted={isDeleted} />
  );
}

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>) {
  const { productId, ...prefill } = route.params ?? {};
  return productId ? (
    <ExistingProductEditor productId={productId} />
  ) : (
    <ProductForm prefill={prefill} />
  );
}
