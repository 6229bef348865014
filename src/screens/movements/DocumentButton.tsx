import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import type { Movement } from '@/models/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function findDocument(movement: Movement) {
  const {
    delivery_note_id: noteId,
    stock_count_id: countId,
    transfer_id: transferId,
    recall_id: recallId,
  } = movement;
  if (noteId) return { route: 'NoteVerification', params: { noteId } } as const;
  if (countId) return { route: 'StockCount', params: { countId } } as const;
  if (recallId) return { route: 'RecallDetail', params: { recallId } } as const;
  if (transferId) return { route: 'TransferDetail', params: { transferId } } as const;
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
  const navigation = useAppNavigation();
  const document = findDocument(movement);
  if (!document) return null;
  return (
    <AppButton
      variant="text"
      icon="chevron-right"
      iconPosition="end"
      label={t(`openDocument.${document.route}`)}
      onPress={() => {
        onOpen();
        navigation.dispatch(StackActions.push(document.route, document.params));
      }}
    />
  );
}
