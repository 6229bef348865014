import { useUnsavedChangesGuard } from '@/hooks/core/useUnsavedChangesGuard';
import type { DeliveryNote, DeliveryNoteLine } from '@/models/deliveryNotes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useLineActions } from './useLineActions';
import { useLineForm } from './useLineForm';
import { useLineScanner } from './useLineScanner';
import { useNoteDecision } from './useNoteDecision';

/** The state that the parts of Note verification share. */
export function useNoteVerification(note: DeliveryNote, startScanning: boolean) {
  const navigation = useAppNavigation();
  const lineForm = useLineForm(note);
  const lineActions = useLineActions(note, lineForm);
  const scanner = useLineScanner(lineForm, startScanning);
  // Not in the footer, which unmounts while an unanswered confirmation still needs its Retry.
  const decision = useNoteDecision(note);
  const guard = useUnsavedChangesGuard(lineForm.hasEdits);

  // An edit unchecks its line at once, before it is stored.
  const isEditingCheckedLine = lineForm.hasEdits && lineForm.line?.check !== 'unchecked';
  const checkedCount = note.checked_count - (isEditingCheckedLine ? 1 : 0);

  function selectLine(line: DeliveryNoteLine) {
    lineForm.saveEdits(() => lineForm.openLine(line));
  }

  function closeScreen() {
    guard.allowLeaving();
    navigation.goBack();
  }

  return {
    note,
    checkedCount,
    lineForm,
    lineActions,
    scanner,
    decision,
    guard,
    selectLine,
    closeScreen,
  };
}

export type NoteVerification = ReturnType<typeof useNoteVerification>;
