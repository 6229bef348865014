import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useProductScanner } from '@/hooks/scan/useProductScanner';
import type { Product } from '@/models/products';
import type { ScanResult } from '@/models/scan';
import type { TabScreenProps } from '@/navigation/types';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { AlertsButton } from '@/screens/shared/AlertsButton';
import { CenterButton } from '@/screens/shared/CenterButton';
import { createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { ProductScannerView } from './ProductScannerView';
import { SelectionSheet } from './SelectionSheet';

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
    onResult: (result) => openSheet({ product: result.product, result }),
  });

  function openSheet(nextSelection: Selection) {
    setIsSearching(false);
    setSelection(nextSelection);
  }

  // Unmounting the camera releases it.
  if (!isFocused) return null;

  const mode = route.params?.mode ?? 'exit';

  return (
    <>
      <ProductScannerView
        scanner={scanner}
        // The entry of a product that was chosen by name opens a camera of its own, for the lot.
        isCameraReleased={selection !== null && !selection.result}
        header={
          <SegmentedControl
            overCamera
            label={t('mode.label')}
            value={mode}
            options={[
              { value: 'entry', label: t('mode.entry'), icon: 'south-west', tone: 'success' },
              { value: 'exit', label: t('mode.exit'), icon: 'north-east', tone: 'danger' },
            ]}
            onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
            style={styles.modeControl}
          />
        }
        subheader={
          <>
            <CenterButton color="onSolid" style={styles.centerButton} />
            <AlertsButton color="onSolid" style={styles.alertsButton} />
          </>
        }
        onSearch={() => {
          scanner.reset();
          setIsSearching(true);
        }}
      />
      <ProductSearchSheet
        visible={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={(product) => openSheet({ product })}
        onCreate={(name) => {
          setIsSearching(false);
          navigation.navigate('ProductEditor', { name });
        }}
      />
      {selection && (
        <SelectionSheet
          {...selection}
          mode={mode}

          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modeControl: { flexShrink: 1 },
  alertsButton: { backgroundColor: colors.cameraControl },
  centerButton: {
    flexShrink: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.cameraControl,
  },
}));
