import { useBottomInset } from '@/components/layout/useBottomInset';
import { createStyles } from '@/styles/theme';
import { shadows, sizes, spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';

interface AddButtonProps {
  /** Accessible name. */
  label: string;
  onPress: () => void;
}

/** Floats over the bottom corner of a list; `RecordList` leaves room for it. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <IconButton
      icon="add"
      label={label}
      color="onSolid"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    position: 'absolute',
    right: spacing.xl,
    width: sizes.mainAction,
    height: sizes.mainAction,
    backgroundColor: tones.primary.solid,
    boxShadow: shadows.floating,
  },
}));
