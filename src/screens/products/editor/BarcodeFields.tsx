import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/layout/SectionHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import {
  createBarcodeRow,
  MAX_BARCODE_COUNT,
  type ProductFormValues,
} from '@/hooks/products/productForm';
import { ScannerModal } from '@/screens/scan/ScannerModal';
import { useParseBarcodeMutation } from '@/services/entities/scan';

import { BarcodeRow } from './BarcodeRow';

export function BarcodeFields({ form }: { form: UseFormReturn<ProductFormValues> }) {
  const { t } = useTranslation('products');
  const { control, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'barcodes' });
  const [parseBarcode] = useParseBarcodeMutation();
  const [scannedIndex, setScannedIndex] = useState<number | null>(null);

  const addAction = {
    label: t('editor.addBarcode'),
    onPress: () => append(createBarcodeRow(), { shouldFocus: false }),
  };

  async function fillScannedCode(code: string) {
    if (scannedIndex === null) return;
    setScannedIndex(null);
    // Shows a medical code without its lot and expiry. The server validates the code on saving.
    const { data: scan } = await parseBarcode(code);
    setValue(`barcodes.${scannedIndex}.code`, scan?.product_code ?? code, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <SectionHeading
        title={t('editor.barcodes')}
        action={fields.length < MAX_BARCODE_COUNT ? addAction : undefined}
      />
      <Card gap="md">
        {fields.map(({ id }, index) => (
          <BarcodeRow
            key={id}
            control={control}
            index={index}
            onScan={() => setScannedIndex(index)}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <AppText variant="caption" color="secondary">
          {t('editor.barcodesHint')}
        </AppText>
      </Card>
      <ScannerModal
        visible={scannedIndex !== null}
        title={t('editor.scanBarcode')}
        onScan={fillScannedCode}
        onClose={() => setScannedIndex(null)}
      />
    </>
  );
}
