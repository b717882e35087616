import {
  brandColors,
  type Colors,
  darkColors,
  darkTones,
  heroColors,
  lightColors,
  lightTones,
  type Tones,
} from './colors';
import {durations, opacities, radii, shadows, sizes, spacing} from './metrics';
import {fonts, systemFonts, typography} from './typography';

type ColorScheme = 'light' | 'dark';

/** `hero` is the navy gradient; `page` is every other background. */
export type Surface = 'page' | 'hero';

const sharedTokens = {
  brandColors,
  durations,
  fonts,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  systemFonts,
  typography,
};

export type Theme = typeof sharedTokens & {
  scheme: ColorScheme;
  surface: Surface;
  colors: Colors;
  tones: Tones;
  gradients: {hero: [string, string]; accent: [string, string]; pageFade: [string, string]};
};

/** Starts from `color` at zero alpha, because iOS interpolates `transparent` through grey. */
function createFade(color: string): [string, string] {
  return [`${color}00`, color];
}

const lightTheme: Theme = {
  ...sharedTokens,
  scheme: 'light',
  surface: 'page',
  colors: lightColors,
  tones: lightTones,
  gradients: {
    hero: ['#2D3672', '#0D112B'],
    accent: [brandColors.lime, brandColors.brightLime],
    pageFade: createFade(lightColors.background),
  },
};

const darkTheme: Theme = {
  ...lightTheme,
  scheme: 'dark',
  colors: darkColors,
  tones: darkTones,
  gradients: {
    ...lightTheme.gradients,
    hero: ['#354088', '#1A2151'],
    pageFade: createFade(darkColors.background),
  },
};

function createHeroTheme(pageTheme: Theme): Theme {
  const colors = {...heroColors, overlay: pageTheme.colors.overlay};
  return {...pageTheme, surface: 'hero', colors, tones: darkTones};
}

export const themes: Record<ColorScheme, Record<Surface, Theme>> = {
  light: {page: lightTheme, hero: createHeroTheme(lightTheme)},
  dark: {page: darkTheme, hero: createHeroTheme(darkTheme)},
};
