import { darkTheme, lightTheme, type Theme } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of a "#RRGGBB" color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

function listTextColorPairs({ colors, tones }: Theme) {
  const toneList = Object.values(tones);
  const surfaces = [colors.page, colors.surface, colors.surfaceMuted, colors.inputBackground];
  return [
    ...combineColors(
      [colors.text, colors.textSecondary],
      [...surfaces, colors.track, ...toneList.map((tone) => tone.background)],
    ),
    ...toneList.flatMap((tone) => combineColors([tone.foreground], [...surfaces, tone.background])),
    ...combineColors(
      [colors.onSolid],
      [
        ...toneList.map((tone) => tone.solid),
        colors.gradientStart,
        colors.gradientEnd,
        colors.cameraBackground,
      ],
    ),
    ...combineColors([colors.onSolid, colors.toastAction], [colors.toastBackground]),
  ];
}

it('measures black on white as 21:1', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, theme) => {
  it('gives all text a contrast of at least 4.5:1', () => {
    const failingPairs = listTextColorPairs(theme).filter(
      ({ foreground, background }) => getContrast(foreground, background) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  it('gives input outlines a contrast of at least 3:1', () => {
    expect(
      getContrast(theme.colors.inputBorder, theme.colors.inputBackground),
    ).toBeGreaterThanOrEqual(3);
  });
});
