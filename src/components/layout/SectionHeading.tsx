import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/styles/tokens';

import { Row } from './Row';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps) {
  return (
    <Row style={styles.heading}>
      <AppText variant="heading" role="heading" fill>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" color="secondary">
          {detail}
        </AppText>
      ) : null}
      {action && <AppButton variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: spacing.xxl },
  // The touch target extends past the heading's line without making it taller.
  action: { marginVertical: -spacing.md },
});
