import { formatQuantity, type Quantity } from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

import { AppText, type AppTextProps } from './AppText';

interface QuantityTextProps extends AppTextProps {
  quantity: Quantity;
  unit: string;
  /** Follows the unit. */
  note?: string;
}

/** A bold quantity followed by its unit in small type. */
export function QuantityText({ quantity, unit, note, ...textProps }: QuantityTextProps) {
  return (
    <AppText variant="title" {...textProps}>
      {formatQuantity(quantity)}
      <AppText variant="small" color="secondary" style={{ lineHeight: undefined }}>
        {` ${formatUnit(unit, quantity)}`}
        {note ? ` ${note}` : null}
      </AppText>
    </AppText>
  );
}
