import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ControlledExpiryInput } from '@/components/form/ControlledExpiryInput';
import { ControlledInput } from '@/components/form/ControlledInput';
import { Row } from '@/components/layout/Row';

/** A longer lot would be cut off beside the expiry, and takes a row of its own. */
const MAX_SHORT_LOT_LENGTH = 8;

interface LotFieldsProps<Values extends { lot: string; expiry_date: string }, Output> {
  control: Control<Values, unknown, Output>;
  /** Adds a scan button to the lot. */
  onScan?: () => void;
}

/** The `lot` and `expiry_date` inputs of a form. */
export function LotFields<Values extends { lot: string; expiry_date: string }, Output>({
  control,
  onScan,
}: LotFieldsProps<Values, Output>) {
  const { t } = useTranslation('scan');
  const lotName = 'lot' as FieldPath<Values>;
  const isLotLong = useWatch({ control, name: lotName }).length > MAX_SHORT_LOT_LENGTH;
  return (
    <Row gap="md" align="flex-start" wrap>
      <ControlledInput
        control={control}
        name={lotName}
        label={t('inputs.lot')}
        placeholder={t('inputs.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        containerStyle={isLotLong ? styles.longLot : styles.lot}
        trailing={
          onScan && (
            <IconButton
              icon="qr-code-scanner"
              color="primary"
              label={t('entry.scanLot')}
              onPress={onScan}
            />
          )
        }
      />
      <ControlledExpiryInput
        control={control}
        name={'expiry_date' as FieldPath<Values>}
        containerStyle={styles.expiry}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  lot: { flexGrow: 1, flexBasis: 120 },
  longLot: { width: '100%' },
  expiry: { flexGrow: 1, flexBasis: 160 },
});
