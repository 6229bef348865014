import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/styles/tokens';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A read-only field inside a `RowGroup`. */
export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.row}>
      <AppText variant="small" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" align="right" fill selectable>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '50%' },
});
