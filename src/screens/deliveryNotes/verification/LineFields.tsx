import { useTranslation } from 'react-i18next';

import { ControlledInput } from '@/components/form/ControlledInput';
import { ControlledQuantityStepper } from '@/components/form/ControlledQuantityStepper';
import type { LineForm } from '@/hooks/deliveryNotes/useLineForm';
import { LotFields } from '@/screens/shared/LotFields';
import { formatUnit } from '@/utils/units';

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
      <LotFields control={control} onScan={onScan} />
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
