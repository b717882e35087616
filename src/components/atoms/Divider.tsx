import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createStyles} from '../../theme/createStyles';

export function Divider({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({colors, sizes}) => ({
  divider: {height: sizes.border, backgroundColor: colors.track},
}));
