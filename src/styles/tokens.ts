export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const sizes = { touchTarget: 48, input: 52, mainAction: 56 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.24)',
} as const;

export const fontWeights = { regular: '400', medium: '500', bold: '700' } as const;

/** How far the system's text size enlarges text. `compact` is for large type that cannot scroll. */
export const fontScaleLimits = { default: 2, compact: 1.4 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: fontWeights.bold },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: fontWeights.bold },
  title: { fontSize: 20, lineHeight: 26, fontWeight: fontWeights.bold },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.bold },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.bold },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.medium },
  body: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.regular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.medium },
  small: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.medium },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
} as const;
export type TextVariant = keyof typeof typography;
