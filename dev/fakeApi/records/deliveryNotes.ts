import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/models/api';
import type { DeliveryNote, DeliveryNoteLine } from '@/models/deliveryNotes';
import { parseQuantity } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import type { FakeState } from '../state';
import type { CenterContext } from './batches';

type FakeNoteLine = Omit<
  DeliveryNoteLine,
  'product_name' | 'unit' | 'is_expired' | 'is_recalled' | 'is_unordered'
>;
type ComputedField =
  | 'supplier_name'
  | 'order_number'
  | 'line_count'
  | 'checked_count'
  | 'discrepancy_count'
  | 'lines'
  | 'excesses';
export type FakeNote = Omit<DeliveryNote, ComputedField> & {
  center_id: string;
  lines: FakeNoteLine[];
};

interface NoteFields extends Partial<Omit<FakeNote, 'lines'>> {
  supplier_id: string;
  lines?: Schemas['NoteLineRequest'][];
}

function readOptionalQuantity(value: string | number | null | undefined): string | null {
  return parseQuantity(String(value ?? ''));
}

/** Applies the server's defaults, and its rule that a discrepancy has a comment. */
export function buildNoteLine(fields: Schemas['NoteLineRequest'] & { id?: string }): FakeNoteLine {
  const { id = randomUUID(), product_id, expiry_date = null, check = 'unchecked' } = fields;
  const comment = fields.comment?.trim() ?? '';
  if (check === 'discrepancy' && comment === '')
    throw new FakeApiError(422, 'discrepancy_comment_required');
  const expected_quantity = readOptionalQuantity(fields.expected_quantity);
  const received_quantity =
    readOptionalQuantity(fields.received_quantity) ?? expected_quantity ?? '0';
  return {
    id,
    product_id,
    expected_quantity,
    received_quantity,
    lot: fields.lot?.trim() ?? '',
    expiry_date,
    check,
    comment,
  };
}

/** Stores a note: by default a pending one in the first center. */
export function addDeliveryNote(state: FakeState, { lines = [], ...fields }: NoteFields): FakeNote {
  const now = new Date().toISOString();
  const note: FakeNote = {
    id: randomUUID(),
    center_id: state.centers[0].id,
    order_id: null,
    note_number: 'A-100',
    note_date: now.slice(0, 10),
    status: 'pending',
    created_at: now,
    verified_by: null,
    verified_by_name: null,
    verified_at: null,
    attachments: [],
    lines: lines.map(buildNoteLine),
    ...fields,
  };
  state.deliveryNotes.unshift(note);
  return note;
}

/** Newest first. */
export function listDeliveryNotes({ state, centerId }: CenterContext): FakeNote[] {
  return state.deliveryNotes.filter((note) => note.center_id === centerId);
}

export function requireNote(context: CenterContext, noteId: string): FakeNote {
  const note = listDeliveryNotes(context).find(({ id }) => id === noteId);
  if (!note) throw new FakeApiError(404, 'delivery_note_not_found');
  return note;
}

export function requirePendingNote(context: CenterContext, noteId: string): FakeNote {
  const note = requireNote(context, noteId);
  if (note.status !== 'pending') throw new FakeApiError(409, `delivery_note_${note.status}`);
  return note;
}

export function requireUnusedNoteNumber(
  state: FakeState,
  note: Pick<FakeNote, 'supplier_id' | 'note_number'> & { id?: string },
): void {
  const note_number = note.note_number.trim();
  const isUsed = state.deliveryNotes.some(
    (other) =>
      other.id !== note.id &&
      other.supplier_id === note.supplier_id &&
      other.note_number.toLowerCase() === note_number.toLowerCase(),
  );
  if (isUsed) throw new FakeApiError(409, 'duplicate_note_number', undefined, { note_number });
}
