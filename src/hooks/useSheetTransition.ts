import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
} from 'react-native';

import {durations} from '../theme/metrics';
import {useLatestCallback} from './useLatestCallback';
import {useReducedMotion} from './useReducedMotion';

const DRAG_START_DISTANCE = 4;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

type SheetTransition = {
  translateY: Animated.Value;
  scrimOpacity: Animated.AnimatedInterpolation<number>;
  panHandlers: GestureResponderHandlers;
  dismissSheet: () => void;
};

/** Slides a sheet in on mount, and out before `onClose` when the user dismisses or drags it. */
export function useSheetTransition(onClose: () => void): SheetTransition {
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : height));

  const slideTo = useCallback(
    (toValue: number, onEnd?: () => void) => {
      if (isMotionReduced) {
        translateY.setValue(toValue);
        onEnd?.();
        return;
      }
      const easing = toValue === 0 ? Easing.out(Easing.cubic) : Easing.in(Easing.quad);
      Animated.timing(translateY, {
        toValue,
        easing,
        duration: durations.medium,
        useNativeDriver: true,
      }).start(onEnd);
    },
    [isMotionReduced, translateY],
  );

  useEffect(() => slideTo(0), [slideTo]);

  const dismissSheet = useLatestCallback(() =>
    slideTo(height, () => {
      onClose();
      // The owner can keep the sheet mounted, for example while it saves.
      slideTo(0);
    }),
  );

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        // A Modal claims every touch that starts unclaimed, so waiting for a move is too late.
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, {dy}) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_, {dy}) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, {dy, vy}) =>
          dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY ? dismissSheet() : slideTo(0),
        onPanResponderTerminate: () => slideTo(0),
      }),
    [dismissSheet, slideTo, translateY],
  );

  const scrimOpacity = translateY.interpolate({inputRange: [0, height], outputRange: [1, 0]});
  return {translateY, scrimOpacity, panHandlers, dismissSheet};
}
