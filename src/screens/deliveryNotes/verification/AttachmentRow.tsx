import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { useShareDownload } from '@/hooks/core/useShareDownload';
import type { Attachment } from '@/models/deliveryNotes';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface AttachmentRowProps {
  noteId: string;
  attachment: Attachment;
  onRemove?: () => void;
}

export function AttachmentRow({ noteId, attachment, onRemove }: AttachmentRowProps) {
  const { t } = useTranslation(['deliveryNotes', 'documents']);
  const timeZone = useTimeZone();
  const download = useShareDownload();
  const { id, file_name: fileName, content_type: mimeType } = attachment;
  const details = joinDetails(
    formatTimestamp(attachment.created_at, timeZone),
    `${Math.ceil(attachment.byte_count / 1024)} KB`,
  );

  return (
    <Row gap="none">
      <Stack fill>
        <ListRow
          icon={mimeType === 'application/pdf' ? 'picture-as-pdf' : 'image'}
          title={fileName}
          subtitle={download.isPending ? t('attachments.downloading') : details}
          onPress={() =>
            download.share({
              url: `/delivery-notes/${noteId}/attachments/${id}`,
              fileName,
              mimeType,
            })
          }
        />
      </Stack>
      {onRemove && (
        <IconButton
          icon="delete-outline"
          color="secondary"
          label={t('documents:remove', { name: fileName })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
