import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

// The system setting is read asynchronously. The cached value lets a component that animates on
// mount know it on its first render.
const cache = {isMotionReduced: false};

export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(cache.isMotionReduced);

  useEffect(() => {
    function handleChange(isEnabled: boolean) {
      cache.isMotionReduced = isEnabled;
      if (isEnabled !== isMotionReduced) {
        setIsMotionReduced(isEnabled);
      }
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return () => subscription.remove();
  }, [isMotionReduced]);

  return isMotionReduced;
}
