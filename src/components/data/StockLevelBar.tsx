import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { createStyles } from '@/styles/theme';
import {
  compareQuantities,
  getQuantityRatio,
  isPositiveQuantity,
  type Quantity,
} from '@/utils/quantities';

interface StockLevelBarProps {
  quantity: Quantity;
  minLevel: Quantity;
  maxLevel: Quantity;
}

/** Fills up to `maxLevel`, with a tick at `minLevel`. */
export function StockLevelBar({ quantity, minLevel, maxLevel }: StockLevelBarProps) {
  const styles = useStyles();
  const isBelowMin = compareQuantities(quantity, minLevel) < 0;
  return (
    <View style={styles.container}>
      <ProgressBar
        ratio={getQuantityRatio(quantity, maxLevel)}
        tone={isBelowMin ? 'danger' : 'primary'}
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
