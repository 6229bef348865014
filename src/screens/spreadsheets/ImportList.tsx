import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

/** A virtualized list of columns or errors, which are complete and need no loading states. */
export function ImportList<Item>(props: FlatListProps<Item>) {
  return <FlatList contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
