export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

interface ToneColors {
  /** Text and icons, on `background`, the page or a surface. */
  foreground: string;
  /** Tint of a pill, a notice or a secondary button. */
  background: string;
  /** Fill of a main button, under `colors.onSolid`. */
  solid: string;
}

const sharedColors = {
  onSolid: '#FFFFFF',
  gradientStart: '#0A7EA4',
  gradientEnd: '#065D7A',
  toastAction: '#88C8D8',
  toastSuccess: '#A5D6A7',
  toastError: '#FFB4AB',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cameraBackground: '#252D32',
  cameraControl: 'rgba(17, 24, 28, 0.8)',
};

const lightColors = {
  ...sharedColors,
  page: '#F4F7F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F4',
  border: '#E1E3E5',
  track: '#E6EAEC',
  text: '#11181C',
  textSecondary: '#5B6369',
  accent: '#0A7EA4',
  inputBackground: '#F9F9F9',
  inputBorder: '#868D93',
  toastBackground: '#11181C',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    primary: { foreground: '#065D7A', background: '#E6F2F6', solid: '#0A7EA4' },
    success: { foreground: '#1B5E20', background: '#DBEFDC', solid: '#2E7D32' },
    warning: { foreground: '#7A4B00', background: '#FFEACC', solid: '#9A5F00' },
    danger: { foreground: '#B71C1C', background: '#FDD9D7', solid: '#C62828' },
    info: { foreground: '#0D47A1', background: '#D3EAFD', solid: '#1565C0' },
    neutral: { foreground: '#424242', background: '#E0E0E0', solid: '#424242' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    page: '#151718',
    surface: '#1C1C1E',
    surfaceMuted: '#2C2C2E',
    border: '#3A3A3C',
    track: '#333537',
    text: '#ECEDEE',
    textSecondary: '#A7ADB2',
    accent: '#3FAFD3',
    inputBackground: '#242426',
    inputBorder: '#7C838A',
    toastBackground: '#353A3E',
  },
  tones: {
    primary: { foreground: '#88D0E6', background: '#12333F', solid: '#0A7EA4' },
    success: { foreground: '#A5D6A7', background: '#1B3620', solid: '#2E7D32' },
    warning: { foreground: '#FFCC80', background: '#412E0E', solid: '#9A5F00' },
    danger: { foreground: '#FFA39C', background: '#481E1C', solid: '#C62828' },
    info: { foreground: '#9CCBFB', background: '#162F4D', solid: '#1565C0' },
    neutral: { foreground: '#D0D3D5', background: '#353537', solid: '#4A4A4D' },
  },
};
