import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Returns false from the moment the app leaves the foreground until it returns. */
export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}
