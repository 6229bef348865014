import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import type { Product } from '@/models/products';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';

interface AddLineButtonsProps {
  onSelect: (product: Product) => void;
  /** Omit it to offer only the search. */
  onScan?: () => void;
  loading?: boolean;
}

/** Adds a product to a document, by search or with the caller's scanner. */
export function AddLineButtons({ onSelect, onScan, loading }: AddLineButtonsProps) {
  const { t } = useTranslation('documents');
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Row align="stretch">
      <AppButton
        variant="dashed"
        icon="add"
        label={t('addProduct')}
        loading={loading}
        style={styles.search}
        onPress={() => setIsSearching(true)}
      />
      {onScan && (
        <AppButton variant="dashed" icon="qr-code-scanner" label={t('scan')} onPress={onScan} />
      )}
      {isSearching && (
        <ProductSearchSheet
          title={t('addProduct')}
          onClose={() => setIsSearching(false)}
          onSelect={(product) => {
            setIsSearching(false);
            onSelect(product);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
