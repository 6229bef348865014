import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import { ProductScannerModal } from '@/screens/scan/ProductScannerModal';

import { ScannedLineSheet } from './ScannedLineSheet';

export function NoteScanner({ verification }: { verification: NoteVerification }) {
  const { t } = useTranslation('deliveryNotes');
  const { note, checkedCount, scanner, lineActions, lineForm } = verification;
  const { product } = scanner;
  const { line } = lineForm;

  return (
    <ProductScannerModal
      visible={scanner.isOpen}
      title={t('named', { number: note.note_number })}
      subtitle={t('progress', { checkedCount, lineCount: note.line_count })}
      isPaused={product !== null || lineForm.isSaving}
      onProduct={scanner.showScannedLine}
      onClose={scanner.close}
    >
      {product && line && (
        <ScannedLineSheet line={line} product={product} verification={verification} />
      )}
      {product && !line && (
        <ConfirmModal
          title={t('scanner.notOnNote')}
          message={t('scanner.notOnNoteMessage', { name: product.name })}
          confirmLabel={t('scanner.addToNote')}
          loading={lineActions.isPending}
          onConfirm={() =>
            lineActions.addLine({
              product_id: product.id,
              received_quantity: product.entry_quantity,
              lot: product.scan.lot ?? '',
              expiry_date: product.scan.expiry_date,
            })
          }
          onCancel={scanner.resume}
        />
      )}
    </ProductScannerModal>
  );
}
