import {useEffect, useState, type ReactElement} from 'react';
import {Animated, type ViewProps} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';

const PERIOD_MS = 1400;

/** A view whose opacity pulses, unless motion is reduced. */
export function Pulse({style, ...props}: ViewProps): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {toValue: 1, duration: PERIOD_MS, useNativeDriver: true}),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1]});
  return <Animated.View {...props} style={[style, {opacity}]} />;
}
