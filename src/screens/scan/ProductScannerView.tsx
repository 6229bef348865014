import { useTranslation } from 'react-i18next';

import type { ProductScanner } from '@/hooks/scan/useProductScanner';
import { useIsOnline } from '@/hooks/session/useIsOnline';

import { ScannerView, type ScannerViewProps } from './ScannerView';
import { UnknownCodeSheet } from './UnknownCodeSheet';

interface ProductScannerViewProps extends Pick<
  ScannerViewProps,
  'header' | 'subheader' | 'isCameraReleased' | 'onSearch'
> {
  scanner: ProductScanner;
}

export function ProductScannerView({ scanner, ...viewProps }: ProductScannerViewProps) {
  const { t } = useTranslation('scan');
  const isOnline = useIsOnline();
  const { unknownCode, isFormOpen } = scanner;
  const { onSearch } = viewProps;
  const guide: Pick<ScannerViewProps, 'hint' | 'action'> = scanner.isAwaitingProductCode
    ? {
        hint: t('camera.productCodeHint'),
        action: { icon: 'close', label: t('camera.startOver'), onPress: scanner.reset },
      }
    : { action: onSearch && { icon: 'search', label: t('camera.search'), onPress: onSearch } };

  return (
    <>
      <ScannerView
        {...viewProps}
        {...guide}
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
