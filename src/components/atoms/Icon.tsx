import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorName, Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

export type IconComponent = LucideIcon;

type IconProps = {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isFilled?: boolean;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
};

export function Icon({
  icon: Glyph,
  size,
  color = 'text',
  tone,
  isFilled,
  label,
}: IconProps): ReactElement {
  const {colors, sizes, tones} = useTheme();
  const strokeColor = tone ? tones[tone].foreground : colors[color];
  const glyph = (
    <Glyph size={size ?? sizes.icon} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
  );
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    <View aria-hidden>{glyph}</View>
  );
}
