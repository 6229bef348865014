import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useWrite } from '@/hooks/core/useWrite';
import type { CountLine, CountProduct } from '@/models/stockCounts';
import { useRecordCountLinesMutation } from '@/services/entities/stockCounts';
import { getQuantityError } from '@/utils/validation';

import { buildLines, createFoundRow, createRows, type LotIdentity } from './countRows';

export function getCountError(quantityText: string | null): string | undefined {
  return quantityText === null ? undefined : getQuantityError(quantityText, { allowZero: true });
}

export function useCountForm(countId: string, product: CountProduct, onSaved: () => void) {
  const { t } = useTranslation('stockCounts');
  const [initialRows] = useState(() => createRows(product));
  const [rows, setRows] = useState(initialRows);
  const offlineReason = useOfflineReason();
  const [recordLines] = useRecordCountLinesMutation();
  const save = useWrite({
    send: (lines: CountLine[], idempotencyKey) =>
      recordLines({ countId, lines, idempotencyKey }).unwrap(),
    onSuccess: () => {
      showToast({ message: t('form.saved', { name: product.name }) });
      onSaved();
    },
  });

  function setQuantityText(index: number, quantityText: string | null) {
    setRows(
      rows.map((row, rowIndex) =>
        rowIndex === index ? { ...row, quantityText, needsSaving: true } : row,
      ),
    );
  }

  function saveCount() {
    const lines = buildLines(product.product_id, rows);
    if (lines.length > 0) void save.submit(lines);
    else onSaved();
  }

  return {
    rows,
    setQuantityText,
    addLot: (lot: LotIdentity) => setRows([...rows, createFoundRow(lot, '1')]),
    isDirty: rows !== initialRows,
    disabledReason:
      offlineReason ?? rows.map((row) => getCountError(row.quantityText)).find(Boolean),
    isPending: save.isPending,
    saveCount,
  };
}
