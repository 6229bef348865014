import type { Schemas } from '@/models/api';
import { isPositiveQuantity } from '@/utils/quantities';
import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

import { FakeApiError } from '../errors';
import { type CenterContext, getCenterToday } from '../records/batches';
import { describeNote, sumReceivedQuantity } from '../records/deliveryNoteResponses';
import {
  addDeliveryNote,
  type FakeNote,
  listDeliveryNotes,
  requireNote,
  requirePendingNote,
  requireUnusedNoteNumber,
} from '../records/deliveryNotes';
import { createBatch, postOperation } from '../records/movements';
import {
  getOutstandingQuantity,
  isOpenOrder,
  recordReceivedQuantities,
  requireOrder,
} from '../records/orders';
import { requireProduct } from '../records/products';
import { requireSupplier } from '../records/suppliers';
import { defineRoute, paginate } from '../route';
import { deliveryNoteLineRoutes } from './deliveryNoteLines';

export function createDeliveryNoteState() {
  return { deliveryNotes: [] as FakeNote[] };
}

/** Returns the order's outstanding lines, if a note of `supplierId` can be linked to it. */
function readLinkedOrder(context: CenterContext, orderId: string, supplierId: string) {
  const order = requireOrder(context, orderId);
  const params = { number: order.number };
  if (order.supplier_id !== supplierId)
    throw new FakeApiError(422, 'order_supplier_mismatch', undefined, params);
  if (!isOpenOrder(order)) throw new FakeApiError(409, 'linked_order_not_open', undefined, params);
  return order.lines
    .map((line) => ({
      product_id: line.product_id,
      expected_quantity: getOutstandingQuantity(line),
    }))
    .filter((line) => isPositiveQuantity(line.expected_quantity));
}

function createNote(context: CenterContext, body: Schemas['DeliveryNoteCreateRequest']): FakeNote {
  requireSupplier(context.state, body.supplier_id);
  const orderLines = body.order_id ? readLinkedOrder(context, body.order_id, body.supplier_id) : [];
  requireUnusedNoteNumber(context.state, body);
  body.lines?.forEach((line) => requireProduct(context, line.product_id));
  return addDeliveryNote(context.state, {
    ...body,
    center_id: context.centerId,
    note_number: body.note_number.trim(),
    note_date: body.note_date ?? getCenterToday(context),
    lines: body.lines ?? orderLines,
  });
}

function validateConfirmation(
  context: CenterContext,
  note: FakeNote,
  body?: Schemas['NoteConfirmationRequest'] | null,
): void {
  const { lines, checked_count, excesses } = describeNote(context, note);
  if (lines.length === 0) throw new FakeApiError(422, 'empty_delivery_note');
  if (checked_count < lines.length) throw new FakeApiError(422, 'unchecked_lines');
  if (lines.some((line) => line.is_expired) && !body?.confirm_expired)
    throw new FakeApiError(422, 'past_expiry_unconfirmed');
  if (excesses.length > 0 && !body?.confirm_excess)
    throw new FakeApiError(422, 'excess_unconfirmed');
}

function postNote(context: CenterContext, note: FakeNote): void {
  const entries = note.lines
    .filter((line) => isPositiveQuantity(line.received_quantity))
    .map((line) => ({
      batch: createBatch(line.product_id, line.lot, line.expiry_date),
      quantity: line.received_quantity,
      type: 'entry' as const,
      delivery_note_id: note.id,
      document_number: note.note_number,
    }));
  if (entries.length > 0) postOperation(context, entries);
  if (!note.order_id) return;
  const quantities = new Map(
    note.lines.map(({ product_id }) => [product_id, sumReceivedQuantity(note, product_id)]),
  );
  recordReceivedQuantities(requireOrder(context, note.order_id), quantities);
}

function closeNote(context: CenterContext, note: FakeNote, status: 'verified' | 'rejected') {
  const { user_id, display_name } = context.user.profile;
  Object.assign(note, {
    status,
    verified_by: user_id,
    verified_by_name: display_name,
    verified_at: new Date().toISOString(),
  });
  return describeNote(context, note);
}

/** Attachments are left out: screen tests stub them, and the browser flows use the real server. */
export const deliveryNoteRoutes = [
  ...deliveryNoteLineRoutes,

  defineRoute('get', '/delivery-notes', (context) => {
    const { query } = context;
    const matchesSearch = createSearchMatcher(query.get('search') ?? '');
    const notes = listDeliveryNotes(context)
      .filter((note) => note.status === (query.get('status') ?? note.status))
      .filter((note) => note.order_id === (query.get('order_id') ?? note.order_id))
      .map((note) => describeNote(context, note))
      .filter((note) =>
        matchesSearch(normalizeSearchText(`${note.note_number} ${note.supplier_name}`)),
      );
    return paginate(notes, query);
  }),

  defineRoute(
    'post',
    '/delivery-notes',
    (context) => describeNote(context, createNote(context, context.body)),
    { status: 201 },
  ),

  defineRoute('get', '/delivery-notes/{note_id}', (context) =>
    describeNote(context, requireNote(context, context.params.note_id)),
  ),

  defineRoute('patch', '/delivery-notes/{note_id}', (context) => {
    const note = requirePendingNote(context, context.params.note_id);
    const note_number = context.body.note_number?.trim() ?? note.note_number;
    requireUnusedNoteNumber(context.state, { ...note, note_number });
    Object.assign(note, { note_number, note_date: context.body.note_date ?? note.note_date });
    return describeNote(context, note);
  }),

  defineRoute(
    'delete',
    '/delivery-notes/{note_id}',
    (context) => {
      const note = requireNote(context, context.params.note_id);
      if (note.status === 'verified') throw new FakeApiError(409, 'delivery_note_verified');
      context.state.deliveryNotes = context.state.deliveryNotes.filter((other) => other !== note);
    },
    { access: 'admin' },
  ),

  defineRoute(
    'post',
    '/delivery-notes/{note_id}/confirm',
    (context) => {
      const note = requirePendingNote(context, context.params.note_id);
      validateConfirmation(context, note, context.body);
      postNote(context, note);
      return closeNote(context, note, 'verified');
    },
    { access: 'manager' },
  ),

  defineRoute(
    'post',
    '/delivery-notes/{note_id}/reject',
    (context) =>
      closeNote(context, requirePendingNote(context, context.params.note_id), 'rejected'),
    { access: 'manager' },
  ),
];
