import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { StatusPill } from '@/components/ui/StatusPill';
import type { TracedMovement } from '@/models/recalls';
import { describeMovement } from '@/screens/movements/movementPresentation';
import { formatTimestamp } from '@/utils/dates';
import { formatSignedQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';

interface TracedMovementCardProps {
  movement: TracedMovement;
  showsProduct: boolean;
}

export function TracedMovementCard({ movement, showsProduct }: TracedMovementCardProps) {
  const { t } = useTranslation(['recalls', 'movements']);
  const { label, icon, tone } = describeMovement(movement);
  const { serial_number: serialNumber, is_reversed: isReversed } = movement;
  const details = [
    joinDetails(movement.center_name, showsProduct && movement.product_name),
    joinDetails(
      formatTimestamp(movement.created_at, useTimeZone()),
      movement.user_name,
      serialNumber && t('trace.serialNumber', { serialNumber }),
    ),
  ];

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={isReversed ? 'neutral' : tone}
        title={joinDetails(label, movement.document_number)}
        subtitle={details.join('\n')}
        pills={
          isReversed && <StatusPill tone="neutral" icon="undo" label={t('movements:undo.undone')} />
        }
        value={formatSignedQuantity(movement.quantity)}
      />
    </RowGroup>
  );
}
