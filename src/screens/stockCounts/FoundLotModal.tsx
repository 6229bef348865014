import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import type { CountRow, LotIdentity } from '@/hooks/stockCounts/countRows';
import { useFoundLotForm } from '@/hooks/stockCounts/useFoundLotForm';
import { LotFields } from '@/screens/shared/LotFields';

interface FoundLotModalProps {
  rows: CountRow[];
  onAdd: (lot: LotIdentity) => void;
  onCancel: () => void;
}

export function FoundLotModal({ rows, onAdd, onCancel }: FoundLotModalProps) {
  const { t } = useTranslation('stockCounts');
  const { control, submit } = useFoundLotForm(rows, onAdd);
  return (
    <ConfirmModal
      title={t('form.addLot')}
      confirmLabel={t('actions.add')}
      onConfirm={submit}
      onCancel={onCancel}
    >
      <LotFields control={control} />
    </ConfirmModal>
  );
}
