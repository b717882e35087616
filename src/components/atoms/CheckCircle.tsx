import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {Icon} from './Icon';

type CheckCircleProps = {
  isChecked: boolean;
  label: string;
  size?: number;
  isOutlined?: boolean;
  /** Replaces the check mark. */
  children?: ReactNode;
};

/** A read-only status: an empty ring, or a lime disc with a check mark. */
export function CheckCircle({
  isChecked,
  label,
  size = sizes.iconLarge,
  isOutlined = false,
  children = isChecked && <Icon icon={Check} size={sizes.iconSmall} color="onAccent" />,
}: CheckCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.circle,
        {width: size, height: size},
        isChecked && styles.checked,
        isOutlined && styles.outlined,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.capsule,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  outlined: {borderWidth: 2, borderColor: colors.text},
}));
