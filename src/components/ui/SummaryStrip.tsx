import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { useTheme, type Tone } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface SummaryStripProps {
  label: string;
  /** Shown at the trailing edge, after `icon`. */
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export function SummaryStrip({ label, detail, icon, tone = 'primary' }: SummaryStripProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Row accessible wrap justify="space-between" style={[styles.strip, { backgroundColor }]}>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
      {detail ? (
        <Row gap="xs" style={styles.detail}>
          {icon && <AppIcon name={icon} size={18} color={tone} />}
          <AppText variant="label" color={tone} style={styles.detail}>
            {detail}
          </AppText>
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.sm },
  detail: { flexShrink: 1 },
});
