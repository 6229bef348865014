import { StyleSheet } from 'react-native';

import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import type { TransferReceipt } from '@/hooks/transfers/useTransferReceipt';
import type { TransferLine } from '@/models/transfers';
import { RecallStatusPill } from '@/screens/recalls/RecallStatusPill';
import { spacing } from '@/styles/tokens';
import { formatExpiryDate } from '@/utils/dates';
import { formatQuantity } from '@/utils/quantities';
import { formatLot } from '@/utils/text';
import { formatUnit } from '@/utils/units';

import { ProductChoices } from './ProductChoices';
import { ReceivedQuantityInput } from './ReceivedQuantityInput';

interface SentProductCardProps {
  /** The lots of one product. */
  lines: TransferLine[];
  /** Null unless the user is receiving the transfer. */
  receipt: TransferReceipt | null;
}

export function SentProductCard({ lines, receipt }: SentProductCardProps) {
  const today = useToday();
  const [firstLine] = lines;
  if (!firstLine) return null;

  return (
    <RowGroup>
      <Stack gap="none" style={styles.heading}>
        <AppText variant="bodyStrong">{firstLine.product_name}</AppText>
        <AppText variant="caption" color="secondary">
          {firstLine.sku}
        </AppText>
      </Stack>
      {lines.map((line) => (
        <ListRow
          key={line.id}
          title={formatLot(line.lot)}
          subtitle={formatExpiryDate(line.expiry_date, today)}
          pills={line.is_recalled && <RecallStatusPill />}
          value={formatQuantity(line.quantity)}
          valueCaption={formatUnit(line.unit, line.quantity)}
        />
      ))}
      {receipt && <ProductChoices line={firstLine} receipt={receipt} />}
      {receipt?.getOtherUnit(firstLine) &&
        lines.map((line) => (
          <ReceivedQuantityInput key={`${line.id}/quantity`} line={line} receipt={receipt} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
