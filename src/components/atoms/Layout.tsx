import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../../theme/metrics';

type LayoutProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

export function Column({gap, align, justify, flex, style, ...props}: LayoutProps): ReactElement {
  const layout = {gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex};
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & {wrap?: boolean}): ReactElement {
  const layout: ViewStyle = {flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'};
  return <Column {...props} align={align} style={[layout, style]} />;
}
