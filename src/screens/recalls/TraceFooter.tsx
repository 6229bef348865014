import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/dialogs/ActionSheet';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useTraceExport } from '@/hooks/recalls/useTraceExport';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { TracedProduct } from '@/models/recalls';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { joinDetails } from '@/utils/text';

interface TraceFooterProps {
  lot: string;
  products: TracedProduct[];
  preferredProductId?: string;
}

export function TraceFooter({ lot, products, preferredProductId }: TraceFooterProps) {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const disabledReason = useOfflineReason(t('offline'));
  const { exportTrace, isExporting } = useTraceExport(lot);
  const [isChoosing, setIsChoosing] = useState(false);
  const recallableProducts = products.filter((product) => product.can_recall);

  function openRecall(product: TracedProduct) {
    setIsChoosing(false);
    const { center_id: centerId, product_id: productId, product_name: productName } = product;
    navigation.navigate('NewRecall', { centerId, productId, productName, lot: product.lot });
  }

  /** Unrelated products can share a lot number, and then the user names the one to recall. */
  function startRecall() {
    const hasOneName =
      new Set(recallableProducts.map((product) => product.product_name)).size === 1;
    const localProduct = recallableProducts.find((product) => product.center_id === center.id);
    const product =
      recallableProducts.find(({ product_id }) => product_id === preferredProductId) ??
      (hasOneName ? (localProduct ?? recallableProducts[0]) : undefined);
    if (product) openRecall(product);
    else setIsChoosing(true);
  }

  const exportAction = {
    label: t('trace.export'),
    loading: isExporting,
    disabled: disabledReason !== null,
    onPress: exportTrace,
  };

  if (recallableProducts.length === 0) {
    return (
      <FormFooter
        primary={{ ...exportAction, icon: 'ios-share' }}
        disabledReason={disabledReason}
      />
    );
  }
  return (
    <>
      <FormFooter
        secondary={exportAction}
        primary={{ label: t('trace.recall'), icon: 'block', tone: 'danger', onPress: startRecall }}
        disabledReason={disabledReason}
      />
      {isChoosing && (
        <ActionSheet
          title={t('trace.chooseProduct')}
          onClose={() => setIsChoosing(false)}
          actions={recallableProducts.map((product) => ({
            label: joinDetails(product.product_name, product.center_name),
            icon: 'inventory',
            onPress: () => openRecall(product),
          }))}
        />
      )}
    </>
  );
}
