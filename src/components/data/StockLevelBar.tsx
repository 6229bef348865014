import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Product } from '@/models/products';
import { createStyles } from '@/styles/theme';
import { getQuantityRatio, isPositiveQuantity } from '@/utils/quantities';

interface StockLevelBarProps {
  product: Pick<Product, 'total_quantity' | 'min_level' | 'max_level' | 'is_below_min'>;
}

/** Fills up to the maximum, with a tick at the minimum. Renders nothing without levels. */
export function StockLevelBar({ product }: StockLevelBarProps) {
  const styles = useStyles();
  const { total_quantity: quantity, min_level: minLevel, max_level: maxLevel } = product;
  if (maxLevel === null) return null;
  return (
    <View style={styles.container}>
      <ProgressBar
        ratio={getQuantityRatio(quantity, maxLevel)}
        tone={product.is_below_min ? 'danger' : 'primary'}
      />
      {isPositiveQuantity(minLevel) && (
        <View style={[styles.tick, { left: `${getQuantityRatio(minLevel, maxLevel) * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { height: 12, justifyContent: 'center' },
  tick: {
    position: 'absolute',
    width: 2,
    height: '100%',
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
}));
