import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme, type Tone } from './palettes';

export type { Theme, Tone };

/** A foreground color: a text role or a tone. */
export type ContentColor = 'text' | 'secondary' | 'onSolid' | Tone;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useTheme();
  switch (color) {
    case 'text':
    case 'onSolid':
      return colors[color];
    case 'secondary':
      return colors.textSecondary;
    default:
      return tones[color].foreground;
  }
}

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
