import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ControlledExpiryInput } from '@/components/form/ControlledExpiryInput';
import { ControlledInput } from '@/components/form/ControlledInput';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import { Row } from '@/components/layout/Row';
import type { LineForm } from '@/hooks/deliveryNotes/useLineForm';
import { formatUnit } from '@/utils/units';

/** A longer lot would be cut off beside the expiry, and takes a row of its own. */
const MAX_SHORT_LOT_LENGTH = 8;

interface LineFieldsProps {
  lineForm: LineForm;
  unit: string;
  onScan: () => void;
}

export function LineFields({
  lineForm: { form, values, hasCommentField },
  unit,
  onScan,
}: LineFieldsProps) {
  const { t } = useTranslation('deliveryNotes');
  const { control } = form;
  return (
    <>
      <ControlledQuantityStepper
        control={control}
        name="received_quantity"
        label={t('line.receivedQuantity')}
        caption={t('line.receivedCaption', { unit: formatUnit(unit, values.received_quantity) })}
        min="0"
      />
      <Row gap="md" align="flex-start" wrap>
        <ControlledInput
          control={control}
          name="lot"
          label={t('inputs.lot')}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={values.lot.length > MAX_SHORT_LOT_LENGTH ? styles.longLot : styles.lot}
          trailing={
            <IconButton
              icon="qr-code-scanner"
              color="primary"
              label={t('line.scanLot')}
              onPress={onScan}
            />
          }
        />
        <ControlledExpiryInput
          control={control}
          name="expiry_date"
          containerStyle={styles.expiry}
        />
      </Row>
      {hasCommentField && (
        <ControlledInput
          control={control}
          name="comment"
          label={t('line.comment')}
          placeholder={t('line.commentPlaceholder')}
          autoFocus={values.comment === ''}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lot: { flexGrow: 1, flexBasis: 120 },
  longLot: { width: '100%' },
  expiry: { flexGrow: 1, flexBasis: 160 },
});
