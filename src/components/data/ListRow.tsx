import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Row } from '@/components/layout/Row';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/styles/theme';
import { sizes, spacing } from '@/styles/tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Status pills, shown after the title. */
  pills?: ReactNode;
  /** Bold text at the trailing edge, such as a quantity. */
  value?: string;
  /** Shown under `value`, such as its unit. */
  valueCaption?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A row inside a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  pills,
  value,
  valueCaption,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Row wrap style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {pills}
        </Row>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <View style={styles.value}>
          <AppText variant="heading">{value}</AppText>
          {valueCaption ? (
            <AppText variant="caption" color="secondary">
              {valueCaption}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {trailing ?? (onPress && !value && <AppIcon name="chevron-right" color="secondary" />)}
    </>
  );
  return onPress ? (
    <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  titleLine: { rowGap: 2 },
  title: { flexShrink: 1 },
  value: { alignItems: 'flex-end' },
});
