import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/ComponentContext';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { ControlledInput } from '@/components/form/ControlledInput';
import { ExpiryInput } from '@/components/form/ExpiryInput';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SummaryStrip } from '@/components/ui/SummaryStrip';
import { useEntryForm } from '@/hooks/scan/useEntryForm';
import { formatCalendarDate, formatExpiryDate } from '@/utils/dates';
import { addQuantities, formatQuantity, parseQuantity } from '@/utils/quantities';
import { formatQuantityWithUnit } from '@/utils/units';

import { StockFormSheet, type ProductSheetProps } from './StockFormSheet';
import { OpenDocumentNotice } from './OpenDocumentNotice';

export function EntrySheet({ product, result, onClose }: ProductSheetProps) {
  const { t } = useTranslation('scan');
  const today = useToday();
  const form = useEntryForm(product, result, onClose);
  const { field: quantityField, fieldState: quantityState } = useController({
    control: form.control,
    name: 'quantity',
  });
  const { field: expiryField, fieldState: expiryState } = useController({
    control: form.control,
    name: 'expiry',
  });

  const quantity = parseQuantity(quantityField.value);
  const scan = result?.product.scan;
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
      hasUnsavedText={form.hasTypedText}
      onClose={onClose}
    >
      <OpenDocumentNotice product={product} result={result} onClose={onClose} />
      <QuantityStepper
        value={quantityField.value}
        onChange={quantityField.onChange}
        unit={product.unit}
        error={quantityState.error?.message}
      />
      {scan?.is_lot_ambiguous && <Notice tone="warning" message={t('entry.ambiguousLot')} />}
      <Row gap="md" align="flex-start">
        <ControlledInput
          control={form.control}
          name="lot"
          label={t('inputs.lot')}
          placeholder={t('inputs.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={styles.lot}
        />
        <ExpiryInput
          value={expiryField.value}
          onChange={expiryField.onChange}
          error={expiryState.error?.message}
          containerStyle={styles.expiry}
        />
      </Row>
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

const styles = StyleSheet.create({
  lot: { flex: 4 },
  expiry: { flex: 5 },
});
