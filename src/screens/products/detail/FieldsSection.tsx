import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { ValueRow } from '@/components/data/ValueRow';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { Product } from '@/models/products';
import { isPositiveQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export function FieldsSection({ product }: { product: Product }) {
  const { t } = useTranslation('products');
  const formatWithUnit = (quantity: string) => formatQuantityWithUnit(quantity, product.unit);
  const barcodeLines = product.barcodes.map(({ code, unit_count }) =>
    joinDetails(code, unit_count !== '1' && formatWithUnit(unit_count)),
  );
  return (
    <>
      <SectionHeading title={t('detail.details')} />
      <RowGroup>
        <ValueRow label={t('fields.name')} value={product.name} />
        <ValueRow label={t('fields.sku')} value={product.sku} />
        <ValueRow
          label={t('fields.barcode')}
          value={barcodeLines.join('\n') || t('detail.notSet')}
        />
        <ValueRow
          label={t('fields.supplier')}
          value={product.supplier_name ?? t('detail.notSet')}
        />
        {product.supplier_sku !== '' && (
          <ValueRow label={t('fields.supplierSku')} value={product.supplier_sku} />
        )}
        {product.pack_size !== null && (
          <ValueRow label={t('fields.packSize')} value={formatWithUnit(product.pack_size)} />
        )}
        {isPositiveQuantity(product.on_order_quantity) && (
          <ValueRow label={t('status.onOrder')} value={formatWithUnit(product.on_order_quantity)} />
        )}
      </RowGroup>
    </>
  );
}
