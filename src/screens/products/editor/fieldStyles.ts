import { StyleSheet } from 'react-native';

export const fieldStyles = StyleSheet.create({
  column: { flex: 1 },
  narrowColumn: { width: 80 },
});
