import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A position within the view; both coordinates are from 0 to 1. */
export interface GradientPoint {
  x: number;
  y: number;
}

/** A linear gradient, from top to bottom unless `start` and `end` are given. */
export interface GradientViewProps {
  colors: readonly string[];
  start?: GradientPoint;
  end?: GradientPoint;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
