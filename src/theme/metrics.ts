export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {small: 6, tile: 12, card: 16, hero: 20, sheet: 28, capsule: 999} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  field: 52,
  tile: 44,
  header: 60,
  offlineBanner: 48,
  tabBar: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  border: 1,
  maxContentWidth: 640,
} as const;

/** Animation durations in milliseconds. */
export const durations = {short: 160, medium: 240} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 6px 20px rgba(13, 17, 43, 0.08)',
  raised: '0 1px 3px rgba(13, 17, 43, 0.14)',
  floating: '0 8px 24px rgba(13, 17, 43, 0.24)',
  glow: '0 8px 24px rgba(148, 194, 60, 0.22)',
} as const;

export const opacities = {pressed: 0.72, disabled: 0.45} as const;
