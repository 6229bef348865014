import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import type { NewNoteLines } from '@/hooks/deliveryNotes/useNewNoteLines';
import { AddLineButtons } from '@/screens/documents/AddLineButtons';
import { LinesHeading } from '@/screens/documents/LinesHeading';

import { NewLineCard } from './NewLineCard';
import { NewLineScanner } from './NewLineScanner';

export function NewLineList({ noteLines }: { noteLines: NewNoteLines }) {
  const { t } = useTranslation('deliveryNotes');
  const [isScanning, setIsScanning] = useState(false);
  const { lines, missingOrderLineCount } = noteLines;

  return (
    <>
      <LinesHeading lineCount={lines.length} />
      {lines.length === 0 && (
        <AppText variant="small" color="secondary">
          {t('form.noLines')}
        </AppText>
      )}
      {lines.map((line, index) => (
        <NewLineCard
          key={line.id}
          line={line}
          index={index}
          onRemove={() => noteLines.removeLine(index)}
        />
      ))}
      {missingOrderLineCount > 0 && (
        <AppButton
          variant="tinted"
          icon="playlist-add"
          label={t('form.addOrderLines', { count: missingOrderLineCount })}
          onPress={noteLines.addOrderLines}
        />
      )}
      <AddLineButtons onSelect={noteLines.addProduct} onScan={() => setIsScanning(true)} />
      {isScanning && <NewLineScanner noteLines={noteLines} onClose={() => setIsScanning(false)} />}
    </>
  );
}
