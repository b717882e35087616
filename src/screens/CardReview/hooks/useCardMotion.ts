import {useMemo, useState} from 'react';
import {
  Animated,
  type GestureResponderHandlers,
  PanResponder,
  useWindowDimensions,
} from 'react-native';

import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useReducedMotion} from '../../../hooks/useReducedMotion';
import type {Rating} from '../../../store/cardSchedule';
import {durations} from '../../../theme/metrics';

export const SWIPE_DISTANCE = 96;
const DRAG_START_DISTANCE = 10;
const PERSPECTIVE = 1200;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_MS = 80;

interface CardMotion {
  isFlipped: boolean;
  transform: ReturnType<typeof createTransform>;
  translateX: Animated.Value;
  panHandlers: GestureResponderHandlers;
  flipCard: () => void;
}

/** `rotation` is in quarter turns. At 1 and -1 the card is edge-on. */
function createTransform(translateX: Animated.Value, rotation: Animated.Value) {
  return [
    {perspective: PERSPECTIVE},
    {translateX},
    {
      rotate: translateX.interpolate({
        inputRange: [0, SWIPE_DISTANCE],
        outputRange: ['0deg', '3deg'],
      }),
    },
    {rotateY: rotation.interpolate({inputRange: [0, 1], outputRange: ['0deg', '90deg']})},
  ];
}

export function useCardMotion(onRate: (rating: Rating) => void): CardMotion {
  const {width} = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : durations.short;
  const [isFlipped, setIsFlipped] = useState(false);
  const [rotation] = useState(() => new Animated.Value(0));
  const [translateX] = useState(() => new Animated.Value(0));

  function animateValue(value: Animated.Value, toValue: number, onFinish?: () => void) {
    Animated.timing(value, {toValue, duration, useNativeDriver: true}).start(
      ({finished}) => finished && onFinish?.(),
    );
  }

  function flipCard() {
    animateValue(rotation, 1, () => {
      setIsFlipped(!isFlipped);
      rotation.setValue(-1);
      animateValue(rotation, 0);
    });
  }

  const releaseCard = useLatestCallback((distance: number) => {
    if (Math.abs(distance) < SWIPE_DISTANCE) {
      animateValue(translateX, 0);
    } else {
      animateValue(translateX, Math.sign(distance) * width, () =>
        onRate(distance > 0 ? 'known' : 'again'),
      );
    }
  });

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, {dx, dy}) =>
          Math.abs(dx) > Math.max(DRAG_START_DISTANCE, Math.abs(dy)),
        onPanResponderMove: (_, {dx}) => translateX.setValue(dx),
        onPanResponderRelease: (_, {dx, vx}) => releaseCard(dx + vx * FLICK_DURATION_MS),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => releaseCard(0),
      }),
    [releaseCard, translateX],
  );

  const transform = createTransform(translateX, rotation);
  return {isFlipped, transform, translateX, panHandlers, flipCard};
}
