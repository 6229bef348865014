import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { NewLineValues, NewNoteValues } from '@/hooks/deliveryNotes/schemas';
import { EditableLineCard } from '@/screens/documents/EditableLineCard';
import { formatCalendarDate } from '@/utils/dates';
import { formatLot, joinDetails } from '@/utils/text';

interface NewLineCardProps {
  line: NewLineValues;
  index: number;
  onRemove: () => void;
}

export function NewLineCard({ line, index, onRemove }: NewLineCardProps) {
  const { t } = useTranslation('deliveryNotes');
  const { control } = useFormContext<NewNoteValues>();
  const quantity = useController({ control, name: `lines.${index}.quantity` });
  const details = joinDetails(
    line.lot && formatLot(line.lot),
    line.expiry_date && formatCalendarDate(line.expiry_date),
  );
  return (
    <EditableLineCard
      productName={line.product_name}
      unit={line.unit}
      quantity={quantity}
      onRemove={onRemove}
    >
      <AppText variant="caption" color="secondary">
        {details || t('form.quantityOnNote')}
      </AppText>
    </EditableLineCard>
  );
}
