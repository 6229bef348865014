import { View, type ViewProps } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { createStyles } from '@/styles/theme';
import { radii, shadows, spacing, type SpacingName } from '@/styles/tokens';

interface CardProps extends ViewProps {
  gap?: SpacingName;
  /** Outlines the card that the user is working on. */
  selected?: boolean;
  onPress?: () => void;
}

export function Card({ gap = 'sm', selected, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, selected && styles.selected, style];
  return onPress ? (
    <AppPressable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
