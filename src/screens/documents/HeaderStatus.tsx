import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

/** Aligns a status pill with the page's margin, in a header that has no button after it. */
export function HeaderStatus({ children }: { children: ReactNode }) {
  return <View style={styles.status}>{children}</View>;
}

const styles = StyleSheet.create({
  status: { marginRight: spacing.md },
});
