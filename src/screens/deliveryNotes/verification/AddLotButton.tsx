import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import type { LineActions } from '@/hooks/deliveryNotes/useLineActions';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';

interface AddLotButtonProps {
  line: DeliveryNoteLine;
  lineActions: LineActions;
}

export function AddLotButton({ line, lineActions }: AddLotButtonProps) {
  const { t } = useTranslation('deliveryNotes');
  return (
    <AppButton
      variant="text"
      icon="add"
      label={t('line.addLot')}
      disabled={lineActions.isPending}
      onPress={() => lineActions.splitLine(line, {})}
    />
  );
}
