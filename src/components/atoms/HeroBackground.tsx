import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../theme/createStyles';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {useTheme} from '../../theme/useTheme';

const GRADIENT_START = {x: 0.2, y: 0};
const GRADIENT_END = {x: 0.8, y: 1};

/** Fills its parent with the navy gradient. */
export function HeroGradient(): ReactElement {
  const {GradientView} = useServices();
  const {gradients} = useTheme();
  return (
    <GradientView
      colors={gradients.hero}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={StyleSheet.absoluteFill}
    />
  );
}

type HeroBackgroundProps = {style?: StyleProp<ViewStyle>; children?: ReactNode};

/** A view on the navy gradient whose descendants use the hero colours. */
export function HeroBackground({style, children}: HeroBackgroundProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <HeroGradient />
      <SurfaceProvider surface="hero">{children}</SurfaceProvider>
    </View>
  );
}

const useStyles = createStyles(({brandColors}) => ({
  container: {overflow: 'hidden', backgroundColor: brandColors.navy},
}));
