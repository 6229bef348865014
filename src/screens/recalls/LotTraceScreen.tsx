import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { SearchField } from '@/components/form/SearchField';
import { FormFooter } from '@/components/layout/FormFooter';
import { PageLayout } from '@/components/layout/PageLayout';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useLotSearch } from '@/hooks/recalls/useLotSearch';
import { useCenters } from '@/hooks/session/useCenters';
import type { ScreenProps } from '@/navigation/types';
import { ScannerModal } from '@/screens/scan/ScannerModal';
import { useGetLotTraceQuery } from '@/services/entities/recalls';

import { RecallList } from './RecallList';
import { TraceFooter } from './TraceFooter';
import { TraceResults } from './TraceResults';

const MAX_LOT_LENGTH = 100;

export function LotTraceScreen({ route }: ScreenProps<'LotTrace'>) {
  const { t } = useTranslation('recalls');
  const centers = useCenters();
  const offlineReason = useOfflineReason(t('offline'));
  const { lot, text, setText, readScannedLot } = useLotSearch(route.params?.lot);
  const traceQuery = useGetLotTraceQuery(lot || skipToken, { refetchOnMountOrArgChange: true });
  const [isScanning, setIsScanning] = useState(false);
  const products = traceQuery.currentData?.products;

  const hasResults = products !== undefined && products.length > 0;
  const scanAction = {
    label: t('trace.scan'),
    icon: 'qr-code-scanner',
    onPress: () => setIsScanning(true),
  } as const;
  const footer = hasResults ? (
    <TraceFooter lot={lot} products={products} preferredProductId={route.params?.productId} />
  ) : (
    <FormFooter primary={scanAction} disabledReason={offlineReason} />
  );

  return (
    <PageLayout
      title={t('trace.title')}
      subtitle={
        centers.length === 1 ? centers[0]?.name : t('trace.allCenters', { count: centers.length })
      }
      actions={hasResults && !offlineReason && <IconButton color="primary" {...scanAction} />}
      toolbar={
        <SearchField
          placeholder={t('trace.placeholder')}
          autoCapitalize="characters"
          maxLength={MAX_LOT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
      footer={footer}
    >
      {lot ? (
        <TraceResults lot={lot} products={products} traceQuery={traceQuery} />
      ) : (
        <RecallList />
      )}
      <ScannerModal
        visible={isScanning}
        title={t('trace.scan')}
        onClose={() => setIsScanning(false)}
        onScan={(code) => {
          setIsScanning(false);
          void readScannedLot(code);
        }}
      />
    </PageLayout>
  );
}
