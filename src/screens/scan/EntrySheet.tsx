import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SummaryStrip } from '@/components/ui/SummaryStrip';
import { useEntryForm } from '@/hooks/scan/useEntryForm';
import { LotFields } from '@/screens/shared/LotFields';
import { formatCalendarDate, formatExpiryDate } from '@/utils/dates';
import { addQuantities, formatQuantity, parseQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

import { OpenDocumentNotice } from './OpenDocumentNotice';
import { ScannerModal } from './ScannerModal';
import { StockFormSheet, type ProductSheetProps } from './StockFormSheet';

export function EntrySheet({ product, result, onClose }: ProductSheetProps) {
  const { t } = useTranslation('scan');
  const today = useToday();
  const form = useEntryForm(product, result, onClose);
  const [isScanning, setIsScanning] = useState(false);
  const quantity = parseQuantity(useWatch({ control: form.control, name: 'quantity' }));
  const { scan } = form;
  const label = quantity
    ? t('entry.submit', { quantity: formatQuantityWithUnit(quantity, product.unit) })
    : t('entry.submitEmpty');
  const stockChange = t('sheet.stockChange', {
    before: formatQuantity(product.total_quantity),
    after: formatQuantity(addQuantities(product.total_quantity, quantity ?? '0')),
  });

  return (
    <StockFormSheet
      product={product}
      write={form.write}
      action={{ label, tone: 'success', onPress: form.submit }}
      result={result}
      hasUnsavedText={form.hasTypedText}
      onClose={onClose}
    >
      <OpenDocumentNotice product={product} result={result} onClose={onClose} />
      <ControlledQuantityStepper control={form.control} name="quantity" unit={product.unit} />
      {scan?.is_lot_ambiguous && <Notice tone="warning" message={t('entry.ambiguousLot')} />}
      <LotFields control={form.control} onScan={result ? undefined : () => setIsScanning(true)} />
      {scan && !scan.lot && !scan.expiry_date && (
        <AppText variant="caption" color="secondary">
          {t('entry.secondBarcodeHint')}
        </AppText>
      )}
      <SummaryStrip
        tone="success"
        label={stockChange}
        icon="schedule"
        detail={
          product.next_expiry_date
            ? t('entry.nextExpiry', { date: formatCalendarDate(product.next_expiry_date) })
            : undefined
        }
      />
      <ScannerModal
        visible={isScanning}
        title={t('entry.scanLot')}
        onScan={(code) => {
          setIsScanning(false);
          void form.readLabel(code);
        }}
        onClose={() => setIsScanning(false)}
      />
      {form.pastExpiryDate && (
        <ConfirmModal
          title={t('entry.pastExpiryTitle')}
          message={formatExpiryDate(form.pastExpiryDate, today)}
          confirmLabel={t('entry.pastExpiryConfirm')}
          tone="danger"
          onConfirm={form.confirmPastExpiry}
          onCancel={form.cancelPastExpiry}
        />
      )}
    </StockFormSheet>
  );
}
