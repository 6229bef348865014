import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { Notice } from '@/components/ui/Notice';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { formatQuantity, isPositiveQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface ConfirmNoteModalProps {
  note: DeliveryNote;
  loading: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Lists everything that confirming acknowledges. */
export function ConfirmNoteModal({ note, ...modalProps }: ConfirmNoteModalProps) {
  const { t } = useTranslation('deliveryNotes');
  const count = note.lines.filter((line) => isPositiveQuantity(line.received_quantity)).length;
  const expiredTexts = note.lines
    .filter((line) => line.is_expired)
    .map((line) => joinDetails(line.product_name, line.lot && t('line.lot', { lot: line.lot })));
  const excessTexts = note.excesses.map((excess) =>
    t('confirm.excessLine', {
      name: excess.product_name,
      received: formatQuantityWithUnit(excess.received_quantity, excess.unit),
      outstanding: formatQuantity(excess.outstanding_quantity),
    }),
  );
  const hasWarnings = expiredTexts.length > 0 || excessTexts.length > 0;

  return (
    <ConfirmModal
      title={t('confirm.title')}
      message={t('confirm.message', { count })}
      confirmLabel={hasWarnings ? t('confirm.addAnyway') : t('confirm.add')}
      {...modalProps}
    >
      {expiredTexts.length > 0 && (
        <Notice tone="danger" title={t('confirm.expired')} message={expiredTexts.join('\n')} />
      )}
      {excessTexts.length > 0 && (
        <Notice tone="warning" title={t('confirm.excess')} message={excessTexts.join('\n')} />
      )}
    </ConfirmModal>
  );
}
