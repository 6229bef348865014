import type { ReactNode } from 'react';

import { AppPressable } from '@/components/buttons/AppPressable';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { radii, sizes, spacing } from '@/styles/tokens';

export interface CameraButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function CameraIconButton({
  isActive,
  ...buttonProps
}: CameraButtonProps & { isActive?: boolean }) {
  const styles = useStyles();
  return (
    <IconButton
      color="onSolid"
      style={[styles.backdrop, isActive && styles.active]}
      {...buttonProps}
    />
  );
}

export function CameraTextButton({ icon, label, onPress }: CameraButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} onPress={() => onPress()}>
      <Row style={[styles.backdrop, styles.textButton]}>
        <AppIcon name={icon} size={20} color="onSolid" />
        <AppText variant="label" color="onSolid">
          {label}
        </AppText>
      </Row>
    </AppPressable>
  );
}

/** Keeps white text readable over any picture. */
export function CameraLabel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <Row style={[styles.backdrop, styles.label]}>{children}</Row>;
}

const useStyles = createStyles(({ colors, tones }) => ({
  backdrop: { backgroundColor: colors.cameraControl },
  active: { backgroundColor: tones.primary.solid },
  textButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
}));
