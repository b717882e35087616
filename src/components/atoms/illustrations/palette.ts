import type {Theme} from '../../../theme/themes';

/** Scenes are drawn in a 160 by 128 view box and inherit a 2.5 pt `outline` stroke. */
export type ScenePalette = {
  outline: string;
  paper: string;
  muted: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
};

export function getScenePalette({colors, brandColors, surface}: Theme): ScenePalette {
  return {
    outline: colors.text,
    paper: surface === 'hero' ? brandColors.navy : colors.surface,
    muted: colors.borderStrong,
    accent: colors.accent,
    accentSoft: colors.accentSoft,
    onAccent: colors.onAccent,
  };
}
