import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/buttons/IconButton';
import type { QueryState } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';
import { useNoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { DeliveryNote } from '@/models/deliveryNotes';
import { joinDetails } from '@/utils/text';

import { NoteProgress } from '../NoteProgress';
import { AttachmentSheet } from './AttachmentSheet';
import { LineList } from './LineList';
import { ManagerFooter } from './ManagerFooter';
import { NoteDetails } from './NoteDetails';
import { NoteScanner } from './NoteScanner';
import { StaffFooter } from './StaffFooter';

interface NoteViewProps {
  note: DeliveryNote;
  query: QueryState;
  startScanning: boolean;
}

export function NoteView({ note, query, startScanning }: NoteViewProps) {
  const { t } = useTranslation('deliveryNotes');
  const isOnline = useIsOnline();
  const Footer = useRole().canManage ? ManagerFooter : StaffFooter;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isAttaching, setIsAttaching] = useState(false);
  const verification = useNoteVerification(note, startScanning);
  const isPending = note.status === 'pending';
  // The open line needs the room while one types, and has its own buttons.
  const isTyping = isKeyboardVisible || (isOnline && verification.lineForm.isReportingDiscrepancy);

  return (
    <PageLayout
      title={t('named', { number: note.note_number })}
      subtitle={joinDetails(
        note.supplier_name,
        note.order_number && t('linkedOrder', { number: note.order_number }),
      )}
      actions={
        <>
          <IconButton
            icon="attach-file"
            color="primary"
            label={t('attachments.title')}
            onPress={() => setIsAttaching(true)}
          />
          {isPending && (
            <IconButton
              icon="qr-code-scanner"
              color="primary"
              label={t('scanner.open')}
              disabled={!isOnline}
              onPress={verification.scanner.open}
            />
          )}
        </>
      }
      toolbar={
        isPending &&
        note.line_count > 0 && (
          <NoteProgress checkedCount={verification.checkedCount} lineCount={note.line_count} />
        )
      }
      footer={isPending && !isTyping && <Footer verification={verification} />}
    >
      <LineList
        verification={verification}
        query={query}
        details={
          <NoteDetails
            note={note}
            onOpenAttachments={() => setIsAttaching(true)}
            onDeleted={verification.closeScreen}
          />
        }
      />
      {isPending && <NoteScanner verification={verification} />}
      {isAttaching && <AttachmentSheet note={note} onClose={() => setIsAttaching(false)} />}
      {verification.guard.modal}
    </PageLayout>
  );
}
