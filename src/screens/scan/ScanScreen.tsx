import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useProductScanner } from '@/hooks/scan/useProductScanner';
import type { Product } from '@/models/products';
import type { ScanResult } from '@/models/scan';
import type { TabScreenProps } from '@/navigation/types';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { CenterButton } from '@/screens/shared/CenterButton';
import { createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { EntrySheet } from './EntrySheet';
import { ExitSheet } from './ExitSheet';
import { ProductScannerView } from './ProductScannerView';
import { RecalledLotSheet } from './RecalledLotSheet';

interface Selection {
  product: Product;
  /** Absent when the product was chosen by name. */
  result?: ScanResult;
}

export function ScanScreen({ navigation, route }: TabScreenProps<'ScanTab'>) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const scanner = useProductScanner({
    isFormOpen: selection !== null || isSearching,
    onResult: (result) => select({ product: result.product, result }),
  });

  function select(nextSelection: Selection) {
    setIsSearching(false);
    setSelection(nextSelection);
  }

  // Unmounting the camera releases it.
  if (!isFocused) return null;

  const mode = route.params?.mode ?? 'exit';
  const ModeSheet = mode === 'entry' ? EntrySheet : ExitSheet;
  const scannedProduct = selection?.result?.product;
  const closeSheet = () => setSelection(null);

  return (
    <>
      <ProductScannerView
        scanner={scanner}
        header={
          <SegmentedControl
            overCamera
            label={t('mode.label')}
            value={mode}
            options={[
              { value: 'entry', label: t('mode.entry'), icon: 'call-received', tone: 'success' },
              { value: 'exit', label: t('mode.exit'), icon: 'call-made', tone: 'danger' },
            ]}
            onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
            style={styles.modeControl}
          />
        }
        subheader={<CenterButton color="onSolid" style={styles.centerButton} />}
        onSearch={() => {
          scanner.reset();
          setIsSearching(true);
        }}
      />
      <ProductSearchSheet
        visible={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={(product) => select({ product })}
      />
      {scannedProduct?.recall_id ? (
        <RecalledLotSheet
          product={scannedProduct}
          recallId={scannedProduct.recall_id}
          onClose={closeSheet}
        />
      ) : (
        selection && <ModeSheet {...selection} onClose={closeSheet} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modeControl: { flexShrink: 1 },
  centerButton: {
    flexShrink: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.cameraControl,
  },
}));
