import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Easing, type ViewProps} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {durations} from '../../theme/metrics';

type FadeInProps = ViewProps & {
  /** Initial vertical offset in points; a negative value slides down. */
  offset?: number;
};

/** Fades and slides its children in on mount, unless motion is reduced. */
export function FadeIn({offset = 8, style, ...props}: FadeInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durations.medium,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [offset, 0]});
  return (
    <Animated.View {...props} style={[style, {opacity: progress, transform: [{translateY}]}]} />
  );
}
