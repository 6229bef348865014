import { useTranslation } from 'react-i18next';

import { ProgressRow } from '@/screens/documents/ProgressRow';

interface NoteProgressProps {
  checkedCount: number;
  lineCount: number;
}

export function NoteProgress({ checkedCount, lineCount }: NoteProgressProps) {
  const { t } = useTranslation('deliveryNotes');
  if (lineCount === 0) return null;
  return (
    <ProgressRow
      ratio={checkedCount / lineCount}
      label={t('progress', { checkedCount, lineCount })}
      tone="success"
    />
  );
}
