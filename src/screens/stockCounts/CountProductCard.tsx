import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import type { CountLot, CountProduct } from '@/models/stockCounts';
import { getLotKey } from '@/screens/shared/lotKey';
import { formatCalendarDate } from '@/utils/dates';
import { formatQuantity, formatSignedQuantity } from '@/utils/quantities';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

function LotStatusPill({ lot }: { lot: CountLot }) {
  const { t } = useTranslation('stockCounts');
  if (lot.needs_recount) return <StatusPill icon="replay" tone="danger" label={t('lot.recount')} />;
  if (lot.difference === null) {
    return <StatusPill icon="radio-button-unchecked" tone="neutral" label={t('lot.uncounted')} />;
  }
  if (lot.difference === '0')
    return <StatusPill icon="check" tone="success" label={t('lot.matches')} />;
  return <StatusPill icon="warning" tone="warning" label={formatSignedQuantity(lot.difference)} />;
}

interface CountProductCardProps {
  product: CountProduct;
  onPress?: () => void;
}

export function CountProductCard({ product, onPress }: CountProductCardProps) {
  const { t } = useTranslation('stockCounts');

  function describeQuantities({ recorded_quantity, counted_quantity }: CountLot): string {
    return counted_quantity === null
      ? t('lot.recorded', { quantity: formatQuantityWithUnit(recorded_quantity, product.unit) })
      : t('lot.countedOfRecorded', {
          counted: formatQuantity(counted_quantity),
          recorded: formatQuantityWithUnit(recorded_quantity, product.unit),
        });
  }

  return (
    <Card onPress={onPress}>
      <AppText variant="bodyStrong">{product.name}</AppText>
      {product.lots.map((lot) => (
        <Row key={getLotKey(lot)}>
          <Stack gap="none" fill>
            <AppText variant="small">
              {joinDetails(
                formatLot(lot.lot),
                lot.expiry_date && formatCalendarDate(lot.expiry_date),
              )}
            </AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails(describeQuantities(lot), lot.counted_by_name)}
            </AppText>
          </Stack>
          <LotStatusPill lot={lot} />
        </Row>
      ))}
      {product.lots.length === 0 && (
        <AppText variant="caption" color="secondary">
          {t('lot.noStock')}
        </AppText>
      )}
    </Card>
  );
}
