import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { RowGroup } from '@/components/data/RowGroup';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useAttachments } from '@/hooks/deliveryNotes/useAttachments';
import type { DeliveryNote } from '@/models/deliveryNotes';

import { AttachmentRow } from './AttachmentRow';

interface AttachmentSheetProps {
  note: DeliveryNote;
  onClose: () => void;
}

export function AttachmentSheet({ note, onClose }: AttachmentSheetProps) {
  const { t } = useTranslation('deliveryNotes');
  const offlineReason = useOfflineReason(t('attachments.offline'));
  const actions = useAttachments(note.id);
  const [removedId, setRemovedId] = useState<string | null>(null);
  const removedAttachment = note.attachments.find(({ id }) => id === removedId);
  const isEditable = note.status === 'pending';
  const buttonProps = {
    variant: 'tinted',
    size: 'medium',
    disabled: offlineReason !== null || actions.isUploading,
    style: styles.button,
  } as const;

  const footer = (
    <Stack gap="sm">
      <Row gap="md" align="stretch">
        <AppButton
          {...buttonProps}
          icon="photo-library"
          label={t('attachments.pickPhoto')}
          onPress={actions.pickPhoto}
        />
        <AppButton
          {...buttonProps}
          icon="picture-as-pdf"
          label={t('attachments.pickPdf')}
          onPress={actions.pickPdf}
        />
      </Row>
      <FormFooter
        primary={{
          label: actions.isUploading ? t('attachments.uploading') : t('attachments.takePhoto'),
          icon: 'photo-camera',
          loading: actions.isUploading,
          onPress: actions.takePhoto,
        }}
        disabledReason={offlineReason}
      />
    </Stack>
  );

  return (
    <BottomSheet
      title={t('attachments.title')}
      subtitle={isEditable ? t('attachments.limits') : undefined}
      footer={isEditable ? footer : undefined}
      onClose={onClose}
    >
      {note.attachments.length === 0 ? (
        <AppText color="secondary">
          {isEditable ? t('attachments.empty') : t('attachments.none')}
        </AppText>
      ) : (
        <RowGroup>
          {note.attachments.map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              noteId={note.id}
              attachment={attachment}
              onRemove={isEditable ? () => setRemovedId(attachment.id) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {removedAttachment && (
        <ConfirmModal
          title={t('attachments.removeTitle')}
          message={removedAttachment.file_name}
          confirmLabel={t('attachments.removeFile')}
          tone="danger"
          loading={actions.isRemoving}
          onConfirm={() => actions.removeAttachment(removedAttachment.id)}
          onCancel={() => setRemovedId(null)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
