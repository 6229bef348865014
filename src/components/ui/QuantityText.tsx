import type { ContentColor } from '@/styles/theme';
import type { TextVariant } from '@/styles/tokens';
import { formatQuantity, type Quantity } from '@/utils/quantities';
import { formatUnit } from '@/utils/units';

import { AppText } from './AppText';

interface QuantityTextProps {
  quantity: Quantity;
  unit: string;
  variant?: TextVariant;
  color?: ContentColor;
}

/** A bold quantity followed by its unit in small type. */
export function QuantityText({ quantity, unit, variant = 'title', color }: QuantityTextProps) {
  return (
    <AppText variant={variant} color={color}>
      {formatQuantity(quantity)}
      <AppText variant="small" color="secondary" style={{ lineHeight: undefined }}>
        {` ${formatUnit(unit, quantity)}`}
      </AppText>
    </AppText>
  );
}
