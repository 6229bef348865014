import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/styles/tokens';

/** Scrolls chips from edge to edge of a padded parent. */
export function ChipRow(scrollProps: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
