import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { ControlledInput } from '@/components/form/ControlledInput';
import { ControlledExpiryInput } from '@/components/form/ControlledExpiryInput';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import { Row } from '@/components/layout/Row';
import { Notice } from '@/components/ui/Notice';
import { useLotCorrectionForm } from '@/hooks/movements/useLotCorrectionForm';
import type { Lot } from '@/models/stock';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export function LotCorrectionSheet({ lot, onClose }: { lot: Lot; onClose: () => void }) {
  const { t } = useTranslation('movements');
  const { control, save, isPending, isChanged } = useLotCorrectionForm(lot, onClose);
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <BottomSheet
      title={t('correction.action')}
      subtitle={joinDetails(lot.product_name, formatLot(lot.lot))}
      onClose={isChanged ? () => setIsLeaving(true) : onClose}
      footer={
        <FormFooter
          disabledReason={isChanged ? null : t('errors.lot_unchanged')}
          primary={{ label: t('correction.submit'), loading: isPending, onPress: save }}
        />
      }
    >
      <Row gap="md" align="flex-start">
        <ControlledInput
          control={control}
          name="lot"
          label={t('inputs.lot')}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={styles.field}
        />
        <ControlledExpiryInput control={control} name="expiryDate" containerStyle={styles.field} />
      </Row>
      <ControlledQuantityStepper
        control={control}
        name="quantity"
        max={lot.quantity}
        caption={t('correction.ofTotal', {
          quantity: formatQuantityWithUnit(lot.quantity, lot.unit),
        })}
      />
      <Notice message={t('correction.hint')} />
      {isLeaving && <UnsavedChangesModal onLeave={onClose} onStay={() => setIsLeaving(false)} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
