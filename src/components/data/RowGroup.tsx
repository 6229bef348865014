import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/styles/theme';

/** A card whose children are separated by hairlines. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  separated: { borderTopWidth: 1, borderColor: colors.track },
}));
