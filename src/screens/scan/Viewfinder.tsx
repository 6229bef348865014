import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { radii } from '@/styles/tokens';

const CORNER_STYLES = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** An aiming aid. The camera reads codes in its whole picture. */
export function Viewfinder() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: 220, height: 150, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.md,
    borderColor: colors.onSolid,
  },
}));
