import { isPositiveQuantity, subtractQuantities } from '@/utils/quantities';

import { FakeApiError } from '../errors';
import type { CenterContext } from '../records/batches';
import { describeNote } from '../records/deliveryNoteResponses';
import { buildNoteLine, requirePendingNote } from '../records/deliveryNotes';
import { requireProduct } from '../records/products';
import { defineRoute } from '../route';

function requireLine(context: CenterContext & { params: { note_id: string; line_id: string } }) {
  const note = requirePendingNote(context, context.params.note_id);
  const line = note.lines.find(({ id }) => id === context.params.line_id);
  if (!line) throw new FakeApiError(404, 'delivery_note_line_not_found');
  return { note, line };
}

export const deliveryNoteLineRoutes = [
  defineRoute(
    'post',
    '/delivery-notes/{note_id}/lines',
    (context) => {
      const note = requirePendingNote(context, context.params.note_id);
      requireProduct(context, context.body.product_id);
      note.lines.push(buildNoteLine(context.body));
      return describeNote(context, note);
    },
    { status: 201 },
  ),

  defineRoute('patch', '/delivery-notes/{note_id}/lines/{line_id}', (context) => {
    const { note, line } = requireLine(context);
    const isChanged =
      JSON.stringify(buildNoteLine({ ...line, ...context.body })) !== JSON.stringify(line);
    if (isChanged)
      Object.assign(line, buildNoteLine({ ...line, check: 'unchecked', ...context.body }));
    return describeNote(context, note);
  }),

  defineRoute(
    'post',
    '/delivery-notes/{note_id}/lines/{line_id}/split',
    (context) => {
      const { note, line } = requireLine(context);
      const remainder = subtractQuantities(line.expected_quantity ?? '0', line.received_quantity);
      const expected_quantity = isPositiveQuantity(remainder) ? remainder : null;
      if (expected_quantity) line.expected_quantity = line.received_quantity;
      const newLine = buildNoteLine({
        product_id: line.product_id,
        expected_quantity,
        ...context.body,
      });
      note.lines.splice(note.lines.indexOf(line) + 1, 0, newLine);
      return describeNote(context, note);
    },
    { status: 201 },
  ),

  defineRoute('delete', '/delivery-notes/{note_id}/lines/{line_id}', (context) => {
    const { note, line } = requireLine(context);
    note.lines.splice(note.lines.indexOf(line), 1);
    return describeNote(context, note);
  }),
];
