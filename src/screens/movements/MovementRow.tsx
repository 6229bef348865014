import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Movement } from '@/models/stock';
import { formatTimestamp } from '@/utils/dates';
import { formatSignedQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import { formatUnit } from '@/utils/units';

import { describeMovement, formatMovementSource } from './movementPresentation';

interface MovementRowProps {
  movement: Movement;
  /** Puts the product's name first, for a list that spans products. */
  showsProduct?: boolean;
  onPress: (movement: Movement) => void;
}

export const MovementRow = memo(function MovementRow({
  movement,
  showsProduct,
  onPress,
}: MovementRowProps) {
  const { t } = useTranslation('movements');
  const { label, icon, tone } = describeMovement(movement);
  const action = joinDetails(label, formatMovementSource(movement));
  const timeAndUser = joinDetails(
    formatTimestamp(movement.created_at, useTimeZone()),
    movement.user_name,
  );
  return (
    <ListRow
      icon={icon}
      tone={movement.is_reversed ? 'neutral' : tone}
      title={showsProduct ? movement.product_name : action}
      subtitle={showsProduct ? `${action}\n${timeAndUser}` : timeAndUser}
      pills={
        movement.is_reversed && <StatusPill tone="neutral" icon="undo" label={t('undo.undone')} />
      }
      value={formatSignedQuantity(movement.quantity)}
      valueCaption={showsProduct ? formatUnit(movement.unit, movement.quantity) : undefined}
      onPress={() => onPress(movement)}
    />
  );
});
