import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';
import { formatCalendarDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

import { LineWarnings } from './LineWarnings';

const CHECK_APPEARANCES = {
  unchecked: { icon: 'radio-button-unchecked', tone: 'neutral' },
  ok: { icon: 'check', tone: 'success' },
  discrepancy: { icon: 'warning-amber', tone: 'warning' },
} as const;

interface LineCardProps {
  line: DeliveryNoteLine;
  /** Omitted on a read-only note. */
  onPress?: () => void;
}

function formatLineQuantity(line: DeliveryNoteLine, t: TFunction<'deliveryNotes'>): string {
  if (line.expected_quantity === null)
    return formatQuantityWithUnit(line.received_quantity, line.unit);
  const expected = formatQuantityWithUnit(line.expected_quantity, line.unit);
  if (line.check === 'unchecked' && line.received_quantity === line.expected_quantity)
    return t('line.expected', { expected });
  return t('line.receivedOfExpected', {
    received: formatQuantity(line.received_quantity),
    expected,
  });
}

export function LineCard({ line, onPress }: LineCardProps) {
  const { t } = useTranslation('deliveryNotes');
  const checkLabel =
    line.check === 'unchecked' && !onPress ? t('check.notChecked') : t(`check.${line.check}`);
  return (
    <Card gap="xs" onPress={onPress}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill>
          {line.product_name}
        </AppText>
        <StatusPill label={checkLabel} {...CHECK_APPEARANCES[line.check]} />
      </Row>
      <AppText variant="caption" color="secondary">
        {joinDetails(
          formatLineQuantity(line, t),
          line.lot && t('line.lot', { lot: line.lot }),
          line.expiry_date && formatCalendarDate(line.expiry_date),
          line.comment && `“${line.comment}”`,
        )}
      </AppText>
      <LineWarnings line={line} />
    </Card>
  );
}
