import type {ReactElement} from 'react';
import {Text as SvgText} from 'react-native-svg';

import type {ColorName} from '../../../theme/colors';
import {typography} from '../../../theme/typography';
import {useTheme} from '../../../theme/useTheme';

/** The average advance of a character at the default size. */
export const FIGURE_CHARACTER_WIDTH = 6.6;

/** The distance from the middle of a digit to its baseline, as a share of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

interface FigureTextProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  fontSize?: number;
  children: string;
}

export function FigureText({
  x,
  y,
  anchor = 'middle',
  color = 'text',
  fontSize = typography.badge.fontSize,
  children,
}: FigureTextProps): ReactElement {
  const {colors, fonts} = useTheme();
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET_RATIO}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fonts.semibold}
      fontSize={fontSize}
    >
      {children}
    </SvgText>
  );
}
