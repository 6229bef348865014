import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { FocusScrollView } from '@/components/layout/FocusScrollView';
import { spacing } from '@/styles/tokens';

/** A virtualized list of items that need no loading states, and may hold inputs. */
export function CardList<Item>(listProps: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={7}
      // On Android, clipping a row takes the focus from its input.
      removeClippedSubviews={false}
      renderScrollComponent={(scrollProps) => <FocusScrollView {...scrollProps} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
