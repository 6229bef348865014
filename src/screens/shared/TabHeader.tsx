import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/styles/tokens';

import { AlertsButton } from './AlertsButton';
import { CenterButton } from './CenterButton';

interface TabHeaderProps {
  title: string;
  /** Icon buttons, shown before the alerts button. */
  actions?: ReactNode;
}

/** The `header` of a tab's `PageLayout`. */
export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <Row gap="none" style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <CenterButton style={styles.centerButton} />
      </View>
      {actions}
      <AlertsButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  titles: { flex: 1 },
  // The touch target extends upwards over the title.
  centerButton: { marginTop: -spacing.xxl, paddingTop: spacing.xxl },
});
