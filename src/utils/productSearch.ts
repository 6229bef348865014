import type { Product, ProductFilter } from '@/models/products';

import { createSearchMatcher, normalizeSearchText } from './text';

// An unchanged product keeps its identity in the cache, so its text is normalized only once.
const searchTexts = new WeakMap<Product, string>();

/** Starts with the name, so it also orders products by name. */
function getSearchText(product: Product): string {
  let searchText = searchTexts.get(product);
  if (searchText === undefined) {
    const codes = product.barcodes.map((barcode) => barcode.code);
    searchText = normalizeSearchText(
      [product.name, product.sku, product.supplier_sku, ...codes].join('\n'),
    );
    searchTexts.set(product, searchText);
  }
  return searchText;
}

/** Matches name, SKUs and barcodes, ignoring case, accents and word order. */
export function searchProducts(products: Product[], search: string): Product[] {
  if (search.trim() === '') return products;
  const isMatch = createSearchMatcher(search);
  return products.filter((product) => isMatch(getSearchText(product)));
}

export function filterProducts(products: Product[], filter: ProductFilter | undefined): Product[] {
  return filter ? products.filter((product) => product[`is_${filter}`]) : products;
}

export function sortProducts(products: Product[]): Product[] {
  return [...products].sort((left, right) => (getSearchText(left) < getSearchText(right) ? -1 : 1));
}
