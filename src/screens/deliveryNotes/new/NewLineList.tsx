import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import type { NewNoteLines } from '@/hooks/deliveryNotes/useNewNoteLines';
import { AddLineButtons } from '@/screens/documents/AddLineButtons';
import { CardList } from '@/screens/documents/CardList';
import { LinesHeading } from '@/screens/documents/LinesHeading';

import { NewLineCard } from './NewLineCard';
import { NewLineScanner } from './NewLineScanner';

interface NewLineListProps {
  noteLines: NewNoteLines;
  /** The note's other fields, which scroll with its lines. */
  children: ReactNode;
}

export function NewLineList({ noteLines, children }: NewLineListProps) {
  const { t } = useTranslation('deliveryNotes');
  const [isScanning, setIsScanning] = useState(false);
  const { lines, missingOrderLineCount } = noteLines;

  const footer = (
    <Stack gap="sm">
      {missingOrderLineCount > 0 && (
        <AppButton
          variant="tinted"
          icon="playlist-add"
          label={t('form.addOrderLines', { count: missingOrderLineCount })}
          onPress={noteLines.addOrderLines}
        />
      )}
      <AddLineButtons onSelect={noteLines.addProduct} onScan={() => setIsScanning(true)} />
    </Stack>
  );

  return (
    <>
      <CardList
        data={lines}
        ListHeaderComponent={
          <Stack>
            {children}
            <LinesHeading lineCount={lines.length} />
          </Stack>
        }
        ListEmptyComponent={
          <AppText variant="small" color="secondary">
            {t('form.noLines')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <NewLineCard line={item} index={index} onRemove={() => noteLines.removeLine(index)} />
        )}
        ListFooterComponent={footer}
      />
      {isScanning && <NewLineScanner noteLines={noteLines} onClose={() => setIsScanning(false)} />}
    </>
  );
}
