import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import type {SpacingName} from '../../theme/metrics';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {useTheme} from '../../theme/useTheme';

export type CardProps = ViewProps & {
  /** `translucent` is for a hero surface and keeps its colours; the others are opaque. */
  variant?: 'default' | 'selected' | 'accent' | 'muted' | 'translucent';
  /** Tints the background and removes the border. */
  tone?: Tone;
  padding?: SpacingName | 'none';
  gap?: SpacingName;
  onPress?: () => void;
};

export function Card(props: CardProps): ReactElement {
  return (
    <SurfaceProvider surface={props.variant === 'translucent' ? 'hero' : 'page'}>
      <CardBody {...props} />
    </SurfaceProvider>
  );
}

function CardBody({
  variant = 'default',
  tone,
  padding = 'lg',
  gap,
  onPress,
  style,
  ...props
}: CardProps) {
  const {colors, spacing, tones} = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    tone && {backgroundColor: tones[tone].background, borderColor: colors.transparent},
    {padding: padding === 'none' ? undefined : spacing[padding], gap: gap && spacing[gap]},
    style,
  ];
  if (!onPress) {
    return <View {...props} style={cardStyle} />;
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({pressed}) => [cardStyle, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyles(({colors, opacities, radii, sizes}) => ({
  card: {borderWidth: sizes.border, borderRadius: radii.card},
  default: {borderColor: colors.border, backgroundColor: colors.surface},
  selected: {borderColor: colors.text, backgroundColor: colors.selected},
  accent: {borderColor: colors.accentBorder, backgroundColor: colors.selected},
  muted: {borderColor: colors.transparent, backgroundColor: colors.surfaceMuted},
  translucent: {borderColor: colors.borderStrong, backgroundColor: colors.surfaceMuted},
  pressed: {opacity: opacities.pressed, transform: [{scale: 0.99}]},
}));
