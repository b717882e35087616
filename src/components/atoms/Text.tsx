import {createContext, useContext, type ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';

import type {ColorName, Tone} from '../../theme/colors';
import type {FontWeight, TextVariant} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';

export const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.3;

const IsNestedContext = createContext(false);

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** `system` is for IPA and translations. */
  font?: 'brand' | 'system';
};

/** Defaults to `body` in the text colour. Inside another Text it inherits what it does not set. */
export function Text({
  variant,
  color,
  tone,
  weight,
  align,
  font,
  style,
  children,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const isNested = useContext(IsNestedContext);
  const isDisplaySize = variant === 'score' || variant === 'title';
  const maxFontScale = isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE;
  const textStyle = [
    !isNested && [theme.typography.body, {color: theme.colors.text}],
    variant && theme.typography[variant],
    weight && {fontFamily: theme.fonts[weight]},
    font === 'system' && theme.systemFonts[weight ?? 'regular'],
    color && {color: theme.colors[color]},
    tone && {color: theme.tones[tone].foreground},
    align && {textAlign: align},
    style,
  ];
  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...props}
      style={textStyle}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </NativeText>
  );
}
