import { useTranslation } from 'react-i18next';

import type { ProductScanner } from '@/hooks/scan/useProductScanner';
import { useIsOnline } from '@/hooks/session/useIsOnline';

import { ScannerView, type ScannerViewProps } from './ScannerView';
import { UnknownCodeSheet } from './UnknownCodeSheet';

interface ProductScannerViewProps extends Pick<
  ScannerViewProps,
  'header' | 'subheader' | 'onSearch'
> {
  scanner: ProductScanner;
}

export function ProductScannerView({ scanner, ...viewProps }: ProductScannerViewProps) {
  const { t } = useTranslation('scan');
  const isOnline = useIsOnline();
  const { unknownCode, isFormOpen } = scanner;
  const hint = scanner.isAwaitingProductCode ? t('camera.productCodeHint') : undefined;

  return (
    <>
      <ScannerView
        {...viewProps}
        hint={hint}
        isCovered={isFormOpen || unknownCode !== null}
        isBusy={scanner.isLookingUp}
        isPaused={!scanner.acceptsCodes}
        isOffline={!isOnline}
        onScan={scanner.submitCode}
      />
      {unknownCode && !isFormOpen && (
        <UnknownCodeSheet
          productCode={unknownCode.productCode}
          onLinked={scanner.retryUnknownCode}
          onClose={scanner.reset}
        />
      )}
    </>
  );
}
