import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientViewProps} from '../GradientView';

export function NativeGradientView({colors, ...props}: GradientViewProps): ReactElement {
  return <LinearGradient colors={[...colors]} {...props} />;
}
