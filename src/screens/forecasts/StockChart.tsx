import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';

import { useTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';
import { isPositiveQuantity, type Quantity } from '@/utils/quantities';

const PLOT_HEIGHT = 60;
// The library reserves the lowest quarter of a chart for labels, even when it draws none.
const CHART_HEIGHT = (PLOT_HEIGHT * 4) / 3;

// The library only joins points. Repeating each one turns the slopes into steps.
const POINTS_PER_DAY = 6;

interface StockChartProps {
  quantities: Quantity[];
  minLevel: Quantity;
}

/** A white step line for a gradient card, with the minimum as a dashed line. */
export function StockChart({ quantities, minLevel }: StockChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const points = quantities.flatMap((quantity) =>
    Array<number>(POINTS_PER_DAY).fill(Number(quantity)),
  );
  const stockLine = { data: points, strokeWidth: 2 };
  const minLine = {
    data: points.map(() => Number(minLevel)),
    strokeWidth: 1,
    strokeDashArray: [4, 4],
  };
  const datasets = isPositiveQuantity(minLevel) ? [stockLine, minLine] : [stockLine];

  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          data={{ labels: [], datasets }}
          width={width}
          height={CHART_HEIGHT}
          chartConfig={{ color: () => colors.onSolid, linejoinType: 'round' }}
          style={styles.chart}
          fromZero
          transparent
          withDots={false}
          withShadow={false}
          withHorizontalLabels={false}
          withHorizontalLines={false}
          withVerticalLabels={false}
          withVerticalLines={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PLOT_HEIGHT + spacing.sm, overflow: 'hidden' },
  // The library applies `paddingTop` twice, and uses `paddingRight` as the width of its y labels.
  chart: { paddingTop: spacing.xs / 2, paddingRight: 0 },
});
