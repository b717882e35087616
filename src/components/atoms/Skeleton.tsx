import type {ReactElement} from 'react';
import type {DimensionValue, StyleProp, ViewStyle} from 'react-native';

import type {radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Pulse} from './Pulse';

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width,
  height = 12,
  radius = 'tile',
  style,
}: SkeletonProps): ReactElement {
  const theme = useTheme();
  const shape = {
    width,
    height,
    borderRadius: theme.radii[radius],
    backgroundColor: theme.colors.track,
  };
  return <Pulse aria-hidden style={[shape, style]} />;
}
