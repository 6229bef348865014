import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { useLinkBarcodeForm } from '@/hooks/scan/useLinkBarcodeForm';
import type { Product } from '@/models/products';

interface LinkBarcodeSheetProps {
  product: Product;
  code: string;
  onLinked: () => void;
  onClose: () => void;
}

export function LinkBarcodeSheet({ product, code, onLinked, onClose }: LinkBarcodeSheetProps) {
  const { t } = useTranslation('scan');
  const form = useLinkBarcodeForm(product, code, onLinked);
  const primary = {
    label: t('link.submit'),
    loading: form.isPending,
    disabled: Boolean(form.error),
    onPress: form.submit,
  };

  return (
    <BottomSheet
      title={product.name}
      subtitle={t('link.subtitle', { code })}
      onClose={onClose}
      footer={<FormFooter primary={primary} />}
    >
      <AppText variant="label">{t('link.question')}</AppText>
      <QuantityStepper
        value={form.unitCountText}
        onChange={form.setUnitCountText}
        unit={product.unit}
        error={form.error}
      />
    </BottomSheet>
  );
}
