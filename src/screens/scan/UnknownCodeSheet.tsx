import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import type { Product } from '@/models/products';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';

import { LinkBarcodeSheet } from './LinkBarcodeSheet';

interface UnknownCodeSheetProps {
  productCode: string;
  onLinked: () => void;
  onClose: () => void;
}

export function UnknownCodeSheet({ productCode, onLinked, onClose }: UnknownCodeSheetProps) {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const center = useActiveCenter();
  const [isLinking, setIsLinking] = useState(false);
  const [product, setProduct] = useState<Product | null>(null);

  if (product) {
    return (
      <LinkBarcodeSheet
        product={product}
        code={productCode}
        onLinked={onLinked}
        onClose={() => setProduct(null)}
      />
    );
  }
  if (isLinking) {
    return (
      <ProductSearchSheet
        title={t('unknown.link')}
        onSelect={setProduct}
        onClose={() => setIsLinking(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={t('unknown.title')}
      subtitle={productCode}
      onClose={onClose}
      footer={
        <>
          <AppButton
            variant="tinted"
            icon="link"
            label={t('unknown.link')}
            onPress={() => setIsLinking(true)}
          />
          <AppButton
            icon="add"
            label={t('unknown.create')}
            onPress={() => navigation.navigate('ProductEditor', { barcode: productCode })}
          />
        </>
      }
    >
      <AppText color="secondary">{t('unknown.message', { center: center.name })}</AppText>
    </BottomSheet>
  );
}
