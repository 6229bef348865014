import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useOpenDocuments } from '@/hooks/scan/useOpenDocuments';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { ProductSheetProps } from './StockFormSheet';

/** Warns that a direct entry may add a delivery that a document will add again. */
export function OpenDocumentNotice({ product, result, onClose }: ProductSheetProps) {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const documents = useOpenDocuments(product.id, result);
  const document = documents?.pending_note ?? documents?.open_order;
  if (!document) return null;

  const { id, number } = document;
  const kind = documents?.pending_note ? 'note' : 'order';

  function openDocument() {
    onClose();
    if (kind === 'note') navigation.navigate('NoteVerification', { noteId: id });
    else navigation.navigate('OrderDetail', { orderId: id });
  }

  return (
    <Notice
      tone="warning"
      title={t(`documents.${kind}.title`, { number })}
      message={t('documents.message')}
    >
      <AppButton
        size="medium"
        tone="warning"
        label={t(`documents.${kind}.open`)}
        onPress={openDocument}
      />
    </Notice>
  );
}
