import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { ControlledInput } from '@/components/form/ControlledInput';
import { Row } from '@/components/layout/Row';
import type { ProductFormValues } from '@/hooks/products/productForm';
import { spacing } from '@/styles/tokens';

import { fieldStyles } from './fieldStyles';

interface BarcodeRowProps {
  control: Control<ProductFormValues>;
  index: number;
  onScan: () => void;
  onRemove?: () => void;
}

export function BarcodeRow({ control, index, onScan, onRemove }: BarcodeRowProps) {
  const { t } = useTranslation('products');
  return (
    <View>
      <Row align="flex-start">
        <ControlledInput
          control={control}
          name={`barcodes.${index}.code`}
          label={
            index === 0 ? t('fields.barcode') : t('fields.numberedBarcode', { number: index + 1 })
          }
          placeholder={t('editor.barcodePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          containerStyle={fieldStyles.column}
          trailing={
            <IconButton
              icon="qr-code-scanner"
              color="primary"
              label={t('editor.scanBarcode')}
              onPress={onScan}
            />
          }
        />
        <ControlledInput
          control={control}
          name={`barcodes.${index}.unit_count`}
          label={t('fields.unitCount')}
          keyboardType="decimal-pad"
          containerStyle={fieldStyles.narrowColumn}
        />
      </Row>

      {onRemove && (
        <AppButton
          variant="text"
          tone="danger"
          icon="close"
          label={t('actions.remove')}
          accessibilityLabel={t('editor.removeBarcode', { number: index + 1 })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-end', marginBottom: -spacing.md },
});
