import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useWrite } from '@/hooks/core/useWrite';
import type { Schemas } from '@/models/api';
import type { DeliveryNote, DeliveryNoteLine, LineCheck } from '@/models/deliveryNotes';
import { useUpdateNoteLineMutation } from '@/services/entities/deliveryNotes';

import { findNextUncheckedLine, isUnchecked } from './lineSelection';
import { lineSchema, type LineValues } from './schemas';

type NoteCallback = (note: DeliveryNote) => void;

interface LineWrite {
  lineId: string;
  body: Schemas['NoteLineUpdateRequest'];
  onSaved: NoteCallback;
}

function buildLineValues(line: DeliveryNoteLine | undefined): LineValues {
  return {
    received_quantity: line?.received_quantity ?? '0',
    lot: line?.lot ?? '',
    expiry_date: line?.expiry_date ?? '',
    comment: line?.comment ?? '',
  };
}

/** The form of the one open line. Its untouched fields follow other users' changes. */
export function useLineForm(note: DeliveryNote) {
  const { t } = useTranslation('deliveryNotes');
  const [openLineId, setOpenLineId] = useState(() => note.lines.find(isUnchecked)?.id);
  const line =
    note.status === 'pending' ? note.lines.find(({ id }) => id === openLineId) : undefined;
  const [isReportingDiscrepancy, setIsReportingDiscrepancy] = useState(false);
  const savedValues = buildLineValues(line);
  const form = useForm({
    resolver: yupResolver(lineSchema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const values = { ...savedValues, ...useWatch({ control: form.control }) };
  const hasEdits = line !== undefined && !shallowEqual(values, savedValues);

  const [updateLine] = useUpdateNoteLineMutation();
  const lineWrite = useWrite({
    send: ({ lineId, body }: LineWrite) => updateLine({ noteId: note.id, lineId, body }).unwrap(),
    onSuccess(savedNote, { lineId, onSaved }) {
      openLine(savedNote.lines.find(({ id }) => id === lineId));
      onSaved(savedNote);
    },
  });

  /** Shows `nextLine` as it is stored, or closes the form. Call `saveEdits` first. */
  function openLine(nextLine: DeliveryNoteLine | undefined) {
    setOpenLineId(nextLine?.id);
    setIsReportingDiscrepancy(false);
    form.reset(buildLineValues(nextLine), { keepDirtyValues: false, keepErrors: false });
  }

  function saveLine(check: LineCheck, onSaved: NoteCallback) {
    if (!line) return;
    void form.handleSubmit((fields) => {
      if (check === 'discrepancy' && fields.comment === '') {
        const message = t('errors.discrepancy_comment_required');
        return form.setError('comment', { message }, { shouldFocus: true });
      }
      const body = { ...fields, expiry_date: fields.expiry_date || null, check };
      return lineWrite.submit({ lineId: line.id, body, onSaved });
    })();
  }

  /** Stores the line with `check`, and opens the next unchecked line. */
  function checkLine(check: Exclude<LineCheck, 'unchecked'>, onChecked?: NoteCallback) {
    saveLine(check, (savedNote) => {
      openLine(findNextUncheckedLine(savedNote.lines, openLineId));
      onChecked?.(savedNote);
    });
  }

  /** Stores any edits, which unchecks the line, and then continues with the stored note. */
  function saveEdits(onSaved: NoteCallback) {
    if (hasEdits) saveLine('unchecked', onSaved);
    else onSaved(note);
  }

  /** A package without a lot or a date leaves that field as it is. */
  function fillFromScan({ lot, expiry_date }: { lot: string | null; expiry_date: string | null }) {
    if (lot) form.setValue('lot', lot, { shouldDirty: true });
    if (expiry_date) form.setValue('expiry_date', expiry_date, { shouldDirty: true });
  }

  return {
    line,
    form,
    values,
    hasEdits,
    hasCommentField: isReportingDiscrepancy || savedValues.comment !== '' || values.comment !== '',
    isReportingDiscrepancy,
    setIsReportingDiscrepancy,
    isSaving: lineWrite.isPending,
    openLine,
    checkLine,
    saveEdits,
    fillFromScan,
  };
}

export type LineForm = ReturnType<typeof useLineForm>;
