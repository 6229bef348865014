import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import { useReverseOperationMutation } from '@/services/entities/stock';
import { formatQuantityWithUnit } from '@/utils/units';

/** Reverses an operation. The toast's Undo keeps working after the calling component unmounts. */
export function useUndo({ onUndone }: { onUndone?: () => void } = {}) {
  const { t } = useTranslation('movements');
  const [reverseOperation] = useReverseOperationMutation();
  const { submit: undo, isPending } = useWrite({
    send: (operationId: string, idempotencyKey) =>
      reverseOperation({ body: { operation_id: operationId }, idempotencyKey }).unwrap(),
    onSuccess({ movements, total_quantity }) {
      const quantity = formatQuantityWithUnit(total_quantity, movements[0]?.unit ?? '');
      showToast({ message: t('undo.done', { quantity }) });
      onUndone?.();
    },
  });

  function showUndoToast(message: string, operationId: string) {
    showToast({ message, action: { label: t('actions.undo'), onPress: () => undo(operationId) } });
  }

  return { undo, isPending, showUndoToast };
}
