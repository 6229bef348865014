import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { RowGroup } from '@/components/data/RowGroup';
import { ValueRow } from '@/components/data/ValueRow';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FormFooter } from '@/components/layout/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useUndo } from '@/hooks/movements/useUndo';
import type { Movement } from '@/models/stock';
import { formatCalendarDate, formatTimestamp } from '@/utils/dates';
import { formatSignedQuantity } from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

import { DocumentButton } from './DocumentButton';
import { describeMovement } from './movementPresentation';

interface MovementSheetProps {
  movement: Movement;
  onClose: () => void;
  /** Adds a button that leads to the product. */
  onOpenProduct?: (productId: string) => void;
}

export function MovementSheet({ movement, onClose, onOpenProduct }: MovementSheetProps) {
  const { t } = useTranslation('movements');
  const { undo, isPending } = useUndo({ onUndone: onClose });
  const offlineReason = useOfflineReason();
  const timeZone = useTimeZone();

  function getDisabledReason() {
    if (movement.is_reversed) return t('errors.already_reversed');
    if (!movement.can_undo) return t('undo.unavailable');
    return offlineReason;
  }

  const fields = [
    [
      t('inputs.quantity'),
      `${formatSignedQuantity(movement.quantity)} ${formatUnit(movement.unit, movement.quantity)}`,
    ],
    [t('inputs.lot'), movement.lot],
    [t('inputs.expiry'), movement.expiry_date && formatCalendarDate(movement.expiry_date)],
    [t('fields.serialNumber'), movement.serial_number],
    [t('fields.document'), movement.document_number],
    [t('fields.date'), formatTimestamp(movement.created_at, timeZone)],
    [t('fields.user'), movement.user_name],
  ] as const;

  return (
    <BottomSheet
      title={describeMovement(movement).label}
      subtitle={movement.product_name}
      onClose={onClose}
      footer={
        <FormFooter
          disabledReason={getDisabledReason()}
          secondary={
            onOpenProduct && {
              label: t('list.viewProduct'),
              onPress: () => onOpenProduct(movement.product_id),
            }
          }
          primary={{
            label: t('actions.undo'),
            icon: 'undo',
            loading: isPending,
            onPress: () => undo(movement.operation_id),
          }}
        />
      }
    >
      <RowGroup>
        {fields.map(([label, value]) =>
          value ? <ValueRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
      <DocumentButton movement={movement} onOpen={onClose} />
      {movement.can_undo && movement.type === 'exit' && (
        <AppText variant="caption" color="secondary" align="center">
          {t('undo.exitHint')}
        </AppText>
      )}
    </BottomSheet>
  );
}
