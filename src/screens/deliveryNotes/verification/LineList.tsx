import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { QueryState } from '@/components/data/QueryPlaceholder';
import { RecordList } from '@/components/data/RecordList';
import { Stack } from '@/components/layout/Stack';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import { useScrollToIndex } from '@/hooks/deliveryNotes/useScrollToIndex';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';
import { AddLineButtons } from '@/screens/documents/AddLineButtons';

import { LineCard } from './LineCard';
import { NoteOutcome } from './NoteOutcome';
import { OpenLineCard } from './OpenLineCard';

/** Keeps the buttons under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 140;

interface LineListProps {
  verification: NoteVerification;
  query: QueryState;
  details: ReactElement;
}

function renderScrollComponent(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

export function LineList({ verification, query, details }: LineListProps) {
  const { t } = useTranslation('deliveryNotes');
  const { note, lineForm, lineActions, scanner, selectLine } = verification;
  const isEditable = note.status === 'pending';
  // While the scanner is open, its sheet holds the form.
  const openIndex = scanner.isOpen
    ? -1
    : note.lines.findIndex(({ id }) => id === lineForm.line?.id);
  const scrollProps = useScrollToIndex<DeliveryNoteLine>(openIndex);

  return (
    <RecordList
      items={note.lines}
      query={query}
      header={isEditable ? null : <NoteOutcome note={note} />}
      renderItem={({ item: line, index }) =>
        index === openIndex ? (
          <OpenLineCard line={line} verification={verification} />
        ) : (
          <LineCard line={line} onPress={isEditable ? () => selectLine(line) : undefined} />
        )
      }
      empty={{
        icon: 'qr-code-scanner',
        title: t('line.none'),
        message: isEditable ? t('line.noneMessage') : undefined,
      }}
      ListFooterComponent={
        <Stack gap="sm">
          {isEditable && (
            <AddLineButtons
              onSelect={({ id }) => lineActions.addLine({ product_id: id, received_quantity: '1' })}
            />
          )}
          {details}
        </Stack>
      }
      renderScrollComponent={renderScrollComponent}
      {...scrollProps}
    />
  );
}
