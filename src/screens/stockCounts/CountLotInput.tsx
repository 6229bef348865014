import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { CountRow } from '@/hooks/stockCounts/countRows';
import { getCountError } from '@/hooks/stockCounts/useCountForm';
import { formatCalendarDate } from '@/utils/dates';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

interface CountLotInputProps {
  row: CountRow;
  unit: string;
  onChange: (quantityText: string | null) => void;
}

export function CountLotInput({ row, unit, onChange }: CountLotInputProps) {
  const { t } = useTranslation('stockCounts');
  const isSkipped = row.quantityText === null;
  return (
    <Card gap="xs">
      <Row>
        <Stack gap="none" fill>
          <AppText variant="bodyStrong">{formatLot(row.lot)}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(
              row.expiry_date && formatCalendarDate(row.expiry_date),
              t('lot.recorded', { quantity: formatQuantityWithUnit(row.recordedQuantity, unit) }),
            )}
          </AppText>
        </Stack>
        <AppButton
          variant={isSkipped ? 'tinted' : 'text'}
          size="medium"
          label={isSkipped ? t('form.count') : t('form.skip')}
          onPress={() => onChange(isSkipped ? row.recordedQuantity : null)}
        />
      </Row>
      {row.quantityText !== null && (
        <QuantityStepper
          label={t('form.quantityLabel', { lot: formatLot(row.lot) })}
          value={row.quantityText}
          onChange={onChange}
          unit={unit}
          min="0"
          error={getCountError(row.quantityText)}
        />
      )}
    </Card>
  );
}
