import {useTheme} from '../../../theme/useTheme';

const DASH_PATTERNS = [undefined, [7, 5], [1, 5], [9, 4, 1, 4], [3, 5], [12, 6]];

interface SeriesStyle {
  color: string;
  /** Tells lines apart without colour. */
  dashPattern: number[] | undefined;
}

/** Returns a function that gives the style of the series or sector at an index. */
export function useSeriesStyles(): (index: number) => SeriesStyle {
  const {colors, tones} = useTheme();
  const palette = [
    tones.info.foreground,
    colors.accent,
    tones.warning.foreground,
    tones.listening.foreground,
    tones.success.foreground,
    colors.textSecondary,
    tones.error.foreground,
  ];
  return index => ({color: palette[index] ?? colors.text, dashPattern: DASH_PATTERNS[index]});
}
