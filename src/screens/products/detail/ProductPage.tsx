import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppButtonProps } from '@/components/buttons/AppButton';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useRole } from '@/hooks/session/useRole';
import type { Product } from '@/models/products';
import { StockChartCard } from '@/screens/forecasts/StockChartCard';
import { AddToOrderSheet } from '@/screens/orders/AddToOrderSheet';
import { EntrySheet } from '@/screens/scan/EntrySheet';
import { ExitSheet } from '@/screens/scan/ExitSheet';
import { isPositiveQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';

import { FieldsSection } from './FieldsSection';
import { HistorySection } from './HistorySection';
import { LotsSection } from './LotsSection';
import { ProductHeaderActions } from './ProductHeaderActions';
import { StockSummaryCard } from './StockSummaryCard';

interface ProductPageProps {
  product: Product;
  onRefresh: () => unknown;
}

export function ProductPage({ product, onRefresh }: ProductPageProps) {
  const { t } = useTranslation('products');
  const { canManage } = useRole();
  const disabledReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'entry' | 'exit' | 'order' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const entry = {
    label: t('detail.recordEntry'),
    icon: 'south-west',
    onPress: () => setOpenSheet('entry'),
  } as const;
  const exit = {
    label: t('detail.recordExit'),
    icon: 'north-east',
    onPress: () => setOpenSheet('exit'),
  } as const;
  const order = {
    label: t('detail.addToOrder'),
    icon: 'add-shopping-cart',
    onPress: () => setOpenSheet('order'),
  } as const;
  const hasStock = isPositiveQuantity(product.total_quantity);
  const staffSecondary = hasStock ? entry : undefined;
  const secondary: AppButtonProps | undefined = canManage ? order : staffSecondary;

  const footer = (
    <FormFooter
      primary={hasStock ? exit : entry}
      secondary={secondary && { ...secondary, disabled: disabledReason !== null }}
      disabledReason={disabledReason}
    />
  );

  return (
    <PageLayout
      scrollable
      title={product.name}
      subtitle={joinDetails(product.sku, product.supplier_name)}
      actions={<ProductHeaderActions product={product} onRecordEntry={entry.onPress} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <StockSummaryCard product={product} />
      <LotsSection product={product} />
      <StockChartCard product={product} />
      <HistorySection productId={product.id} />
      <FieldsSection product={product} />
      {openSheet === 'entry' && <EntrySheet product={product} onClose={closeSheet} />}
      {openSheet === 'exit' && (
        <ExitSheet product={product} onRecordEntry={entry.onPress} onClose={closeSheet} />
      )}
      {openSheet === 'order' && <AddToOrderSheet product={product} onClose={closeSheet} />}
    </PageLayout>
  );
}
