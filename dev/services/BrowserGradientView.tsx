import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import type {GradientViewProps} from '../../src/services/GradientView';

export function BrowserGradientView({
  colors,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
  children,
}: GradientViewProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`};
  return <View style={[style, gradientStyle as ViewStyle]}>{children}</View>;
}
