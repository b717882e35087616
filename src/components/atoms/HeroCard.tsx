import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {radii, spacing, type SpacingName} from '../../theme/metrics';
import {HeroBackground} from './HeroBackground';

const DEFAULT_PADDING = 20;

type HeroCardProps = {
  padding?: SpacingName;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function HeroCard({padding, gap = 'md', style, children}: HeroCardProps): ReactElement {
  const layout = {
    padding: padding ? spacing[padding] : DEFAULT_PADDING,
    gap: spacing[gap],
    borderRadius: radii.hero,
  };
  return <HeroBackground style={[layout, style]}>{children}</HeroBackground>;
}
