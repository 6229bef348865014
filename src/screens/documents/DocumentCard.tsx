import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/styles/tokens';

interface DocumentCardProps {
  title: string;
  statusPill: ReactNode;
  /** What the document holds, cut to one line. */
  contents?: string;
  /** Its number, date and the like. */
  details: string;
  onPress: () => void;
  /** A button of its own, under the text. */
  action?: AppButtonProps;
  children?: ReactNode;
}

/** An order, a delivery note, a transfer or a recall in its list. */
export function DocumentCard({
  title,
  statusPill,
  contents,
  details,
  onPress,
  action,
  children,
}: DocumentCardProps) {
  return (
    <Card gap="md">
      <AppPressable onPress={onPress} style={styles.summary}>
        <Row align="flex-start">
          <AppText variant="bodyStrong" fill numberOfLines={2}>
            {title}
          </AppText>
          {statusPill}
        </Row>
        {contents ? (
          <AppText variant="small" numberOfLines={1}>
            {contents}
          </AppText>
        ) : null}
        <AppText variant="caption" color="secondary">
          {details}
        </AppText>
        {children}
      </AppPressable>
      {action && <AppButton variant="tinted" size="medium" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's padding.
  summary: { gap: spacing.xs, margin: -spacing.md, padding: spacing.md },
});
