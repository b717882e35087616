/** Colours that are identical in the light and dark schemes. */
export const brandColors = {
  navy: '#1A2151',
  midnight: '#0D112B',
  lime: '#94C23C',
  brightLime: '#C5EE6B',
  paleLime: '#DFFFA0',
  white: '#FFFFFF',
} as const;

export const lightColors = {
  background: '#F8F9FC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F2F7',
  surfacePressed: '#ECEEF5',
  border: '#EAECEF',
  borderStrong: '#D3D6E0',
  track: '#E7E9EF',
  text: '#1A2151',
  textSecondary: '#5F6478',
  accent: '#94C23C',
  accentSoft: '#DFFFA0',
  accentBorder: '#DCEFB0',
  /** Lime with enough contrast to be used for text on the current surface. */
  accentText: '#44700C',
  onAccent: '#0D112B',
  selected: '#F6FFE4',
  inverse: '#1A2151',
  onInverse: '#FFFFFF',
  success: '#067647',
  warning: '#B54708',
  error: '#B42318',
  onError: '#FFFFFF',
  recording: '#E5484D',
  scrim: 'rgba(13, 17, 43, 0.55)',
  /** Background of the tab bar and offline banner, whose content uses the hero colours. */
  overlay: '#0D112B',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0D112B',
  surface: '#181E42',
  surfaceMuted: '#222952',
  surfacePressed: '#272E5C',
  border: '#2B3262',
  borderStrong: '#434B85',
  track: '#2B3262',
  text: '#F4F5FB',
  textSecondary: '#B9BEDB',
  accentBorder: '#435A29',
  accentText: '#DFFFA0',
  selected: '#26341C',
  inverse: '#F4F5FB',
  onInverse: '#0D112B',
  success: '#7FE0A8',
  warning: '#FFBE7D',
  error: '#FFA59D',
  onError: '#0D112B',
  recording: '#FF6B61',
  scrim: 'rgba(3, 5, 18, 0.72)',
  overlay: '#232A5A',
};

export const heroColors: Colors = {
  ...darkColors,
  surface: 'rgba(255, 255, 255, 0.12)',
  surfaceMuted: 'rgba(255, 255, 255, 0.08)',
  surfacePressed: 'rgba(255, 255, 255, 0.22)',
  border: 'rgba(255, 255, 255, 0.04)',
  borderStrong: 'rgba(255, 255, 255, 0.26)',
  track: 'rgba(255, 255, 255, 0.16)',
  text: '#FFFFFF',
  inverse: '#FFFFFF',
};

type ToneColors = {foreground: string; background: string};

type Hue = 'purple' | 'orange' | 'blue' | 'green' | 'red' | 'grey';

function createTones(hues: Record<Hue, ToneColors>) {
  return {
    listening: hues.purple,
    reading: hues.orange,
    verbal: hues.orange,
    speaking: hues.blue,
    quant: hues.blue,
    writing: hues.green,
    interview: hues.blue,
    vocabulary: hues.purple,
    info: hues.blue,
    success: hues.green,
    warning: hues.orange,
    error: hues.red,
    neutral: hues.grey,
    accent: {foreground: brandColors.midnight, background: brandColors.paleLime},
  };
}

export type Tone = keyof ReturnType<typeof createTones>;
export type Tones = Record<Tone, ToneColors>;

export const lightTones: Tones = createTones({
  purple: {foreground: '#6941C6', background: '#EFEBFF'},
  orange: {foreground: '#B54708', background: '#FFF1E0'},
  blue: {foreground: '#175CD3', background: '#E5F1FF'},
  green: {foreground: '#067647', background: '#E2FBE9'},
  red: {foreground: '#B42318', background: '#FEE9E7'},
  grey: {foreground: lightColors.text, background: lightColors.surfaceMuted},
});

export const darkTones: Tones = createTones({
  purple: {foreground: '#C3B0FF', background: '#2C2660'},
  orange: {foreground: '#FFBE7D', background: '#45301F'},
  blue: {foreground: '#93C2FF', background: '#17305E'},
  green: {foreground: '#7FE0A8', background: '#123D31'},
  red: {foreground: '#FFA59D', background: '#4A1F2B'},
  grey: {foreground: darkColors.text, background: darkColors.border},
});
