import type { ProductFilter } from '@/models/products';
import { filterProducts, searchProducts, sortProducts } from '@/utils/productSearch';

import { FakeApiError } from '../errors';
import { isOpenOrder, listOrders } from '../records/orders';
import {
  buildProduct,
  describeProduct,
  listProducts,
  requireProduct,
  type FakeProduct,
} from '../records/products';
import { applyProductFields, normalizeBarcode } from '../records/productWrites';
import { defineRoute, paginate } from '../route';

const NO_DOCUMENTS = { pending_note: null, open_order: null };

export function createProductState() {
  return { products: [] as FakeProduct[], archivedProductIds: new Set<string>() };
}

export const productRoutes = [
  defineRoute('get', '/products', (context) => {
    const { query } = context;
    const ids = query.getAll('ids');
    const products = listProducts(context)
      .filter(({ id }) => ids.length === 0 || ids.includes(id))
      .map((product) => describeProduct(context, product));
    const filter = (query.get('filter') ?? undefined) as ProductFilter | undefined;
    return paginate(
      sortProducts(filterProducts(searchProducts(products, query.get('search') ?? ''), filter)),
      query,
    );
  }),

  defineRoute(
    'post',
    '/products',
    (context) => {
      const product = buildProduct(context.state, { center_id: context.centerId });
      applyProductFields(context, product, context.body);
      context.state.products.push(product);
      return describeProduct(context, product);
    },
    { status: 201 },
  ),

  // Finds stored codes only. A test of a medical code stubs this route.
  defineRoute('get', '/products/by-barcode/{code}', (context) => {
    const productCode = normalizeBarcode(context.params.code);
    for (const product of listProducts(context)) {
      const barcode = product.barcodes.find(({ code }) => normalizeBarcode(code) === productCode);
      if (!barcode) continue;
      const format = /^\d{14}$/.test(productCode) ? ('gtin' as const) : ('plain' as const);
      return {
        ...describeProduct(context, product),
        ...NO_DOCUMENTS,
        scan: {
          format,
          product_code: productCode,
          lot: null,
          expiry_date: null,
          serial_number: null,
          quantity: null,
          is_lot_ambiguous: false,
        },
        unit_count: barcode.unit_count,
        entry_quantity: barcode.unit_count,
        recall_id: null,
      };
    }
    throw new FakeApiError(404, 'unknown_barcode', 'No product has this barcode', {
      product_code: productCode,
    });
  }),

  defineRoute('get', '/products/{product_id}', (context) =>
    describeProduct(context, requireProduct(context, context.params.product_id)),
  ),

  defineRoute('patch', '/products/{product_id}', (context) => {
    const { body, params } = context;
    const product = requireProduct(context, params.product_id);
    if (body.expected_updated_at && body.expected_updated_at !== product.updated_at) {
      throw new FakeApiError(409, 'edit_conflict', 'Edit conflict', {
        updated_at: product.updated_at,
      });
    }
    if (
      body.unit &&
      body.unit !== product.unit &&
      describeProduct(context, product).has_movements
    ) {
      throw new FakeApiError(409, 'unit_locked', 'The unit is fixed', { field: 'unit' });
    }
    applyProductFields(context, product, body);
    return describeProduct(context, product);
  }),

  defineRoute(
    'delete',
    '/products/{product_id}',
    (context) => {
      const product = describeProduct(context, requireProduct(context, context.params.product_id));
      if (product.total_quantity !== '0') throw new FakeApiError(409, 'product_has_stock');
      const order = listOrders(context).find(
        (candidate) =>
          (candidate.status === 'draft' || isOpenOrder(candidate)) &&
          candidate.lines.some((line) => line.product_id === product.id),
      );
      if (order)
        throw new FakeApiError(409, 'product_on_order', 'On order', { number: order.number });
      context.state.archivedProductIds.add(product.id);
    },
    { access: 'manager' },
  ),

  defineRoute(
    'post',
    '/products/{product_id}/barcodes',
    (context) => {
      const product = requireProduct(context, context.params.product_id);
      applyProductFields(context, product, { barcodes: [...product.barcodes, context.body] });
      return describeProduct(context, product);
    },
    { status: 201 },
  ),

  defineRoute('get', '/products/{product_id}/open-documents', () => NO_DOCUMENTS),
];
