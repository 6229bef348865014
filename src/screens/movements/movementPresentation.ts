import { t } from 'i18next';

import type { IconName } from '@/components/ui/AppIcon';
import type { Movement } from '@/models/stock';
import type { Tone } from '@/styles/theme';

/** An adjustment's reason, or the type of an entry or an exit. */
type MovementKind = Exclude<Movement['reason'] | Movement['type'], null>;

const APPEARANCES: Record<MovementKind, { icon: IconName; tone: Tone }> = {
  entry: { icon: 'south-west', tone: 'success' },
  exit: { icon: 'north-east', tone: 'danger' },
  adjustment: { icon: 'tune', tone: 'neutral' },
  expired: { icon: 'delete', tone: 'warning' },
  damaged: { icon: 'delete', tone: 'warning' },
  waste: { icon: 'delete', tone: 'warning' },
  supplier_return: { icon: 'assignment-return', tone: 'warning' },
  reversal: { icon: 'undo', tone: 'neutral' },
  lot_correction: { icon: 'edit', tone: 'primary' },
  stock_count: { icon: 'fact-check', tone: 'primary' },
  opening_stock: { icon: 'inventory', tone: 'primary' },
  transfer_sent: { icon: 'swap-horiz', tone: 'info' },
  transfer_received: { icon: 'swap-horiz', tone: 'info' },
  transfer_cancelled: { icon: 'swap-horiz', tone: 'neutral' },
  recall: { icon: 'block', tone: 'danger' },
  recall_lifted: { icon: 'restore', tone: 'neutral' },
};

export function describeMovement({ type, reason }: Pick<Movement, 'type' | 'reason'>) {
  const kind = reason ?? type;
  return { ...APPEARANCES[kind], label: t(`movements:kinds.${kind}`) };
}

/** "note A-20418" for a movement with a document, otherwise "lot B1721". */
export function formatMovementSource({
  document_number,
  delivery_note_id,
  lot,
}: Movement): string | null {
  if (document_number === null) return lot ? t('movements:source.lot', { lot }) : null;
  return delivery_note_id
    ? t('movements:source.note', { number: document_number })
    : document_number;
}
