import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import type { Movement } from '@/models/stock';
import type { RootNavigation } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function findDocument(
  {
    delivery_note_id: noteId,
    stock_count_id: countId,
    transfer_id: transferId,
    recall_id: recallId,
  }: Movement,
  navigation: RootNavigation,
) {
  if (noteId)
    return {
      kind: 'deliveryNote',
      open: () => navigation.push('NoteVerification', { noteId }),
    } as const;
  if (countId)
    return { kind: 'stockCount', open: () => navigation.push('StockCount', { countId }) } as const;
  if (recallId)
    return { kind: 'recall', open: () => navigation.push('RecallDetail', { recallId }) } as const;
  if (transferId)
    return {
      kind: 'transfer',
      open: () => navigation.push('TransferDetail', { transferId }),
    } as const;
  return null;
}

interface DocumentButtonProps {
  movement: Movement;
  /** Called before the document's screen opens. */
  onOpen: () => void;
}

/** Leads to the document that posted `movement`. Renders nothing if there is none. */
export function DocumentButton({ movement, onOpen }: DocumentButtonProps) {
  const { t } = useTranslation('movements');
  const document = findDocument(movement, useAppNavigation());
  if (!document) return null;
  return (
    <AppButton
      variant="text"
      icon="chevron-right"
      iconPosition="end"
      label={t(`openDocument.${document.kind}`)}
      onPress={() => {
        onOpen();
        document.open();
      }}
    />
  );
}
