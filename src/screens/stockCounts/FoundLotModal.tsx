import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { ExpiryInput } from '@/components/form/ExpiryInput';
import { LabeledInput } from '@/components/form/LabeledInput';
import { hasLot, type CountRow, type LotIdentity } from '@/hooks/stockCounts/countRows';
import { expiryRule } from '@/utils/validation';

interface FoundLotModalProps {
  rows: CountRow[];
  /** The scanned package's lot, if the form does not list it. */
  initialLot?: LotIdentity;
  onAdd: (lot: LotIdentity) => void;
  onCancel: () => void;
}

export function FoundLotModal({ rows, initialLot, onAdd, onCancel }: FoundLotModalProps) {
  const { t } = useTranslation('stockCounts');
  const [lotText, setLotText] = useState(initialLot?.lot ?? '');
  const [expiryText, setExpiryText] = useState(initialLot?.expiry_date ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lot = { lot: lotText.trim(), expiry_date: expiryText || null };
  const lotError = hasLot(rows, lot) ? t('errors.duplicate_lot') : undefined;
  const expiryError = expiryRule().isValidSync(expiryText) ? undefined : t('validation.date');

  function addLot() {
    setIsSubmitted(true);
    if (!lotError && !expiryError) onAdd(lot);
  }

  return (
    <ConfirmModal
      title={t('form.addLot')}
      confirmLabel={t('actions.add')}
      onConfirm={addLot}
      onCancel={onCancel}
    >
      <LabeledInput
        label={t('inputs.lot')}
        value={lotText}
        onChangeText={setLotText}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={100}
        error={isSubmitted ? lotError : undefined}
      />
      <ExpiryInput
        value={expiryText}
        onChange={setExpiryText}
        error={isSubmitted ? expiryError : undefined}
      />
    </ConfirmModal>
  );
}
