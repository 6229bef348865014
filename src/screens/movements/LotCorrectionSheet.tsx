import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useLotCorrectionForm } from '@/hooks/movements/useLotCorrectionForm';
import type { LotTarget } from '@/models/stock';
import { LotFields } from '@/screens/shared/LotFields';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export function LotCorrectionSheet({ product, lot, onClose }: LotTarget & { onClose: () => void }) {
  const { t } = useTranslation('movements');
  const { control, save, isPending, isChanged } = useLotCorrectionForm(product.id, lot, onClose);
  const offlineReason = useOfflineReason();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <BottomSheet
      title={t('correction.action')}
      subtitle={joinDetails(formatLot(lot.lot), product.name)}
      onClose={isChanged ? () => setIsLeaving(true) : onClose}
      footer={
        <FormFooter
          disabledReason={offlineReason ?? (isChanged ? null : t('errors.lot_unchanged'))}
          primary={{ label: t('correction.submit'), loading: isPending, onPress: save }}
        />
      }
    >
      <LotFields control={control} />
      <ControlledQuantityStepper
        control={control}
        name="quantity"
        max={lot.quantity}
        caption={t('correction.ofTotal', {
          quantity: formatQuantityWithUnit(lot.quantity, product.unit),
        })}
      />
      <Notice message={t('correction.hint')} />
      {isLeaving && <UnsavedChangesModal onLeave={onClose} onStay={() => setIsLeaving(false)} />}
    </BottomSheet>
  );
}
