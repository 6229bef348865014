import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface NoteProgressProps {
  checkedCount: number;
  lineCount: number;
}

export function NoteProgress({ checkedCount, lineCount }: NoteProgressProps) {
  const { t } = useTranslation('deliveryNotes');
  return (
    <Row gap="md">
      <Stack fill>
        <ProgressBar ratio={checkedCount / Math.max(lineCount, 1)} tone="success" />
      </Stack>
      <AppText variant="captionStrong">{t('progress', { checkedCount, lineCount })}</AppText>
    </Row>
  );
}
