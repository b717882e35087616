import {type ReactNode, useCallback, useEffect, useState} from 'react';

import {useServices} from '../services/ServicesContext';
import {useAppDispatch} from '../store/hooks';
import {restoreSession} from '../store/sessionThunks';
import {StartupView} from './StartupView';

/** Renders `children` once the stored state is loaded. The splash screen covers the wait. */
export function SessionLoader({children}: {children: ReactNode}): ReactNode {
  const dispatch = useAppDispatch();
  const {crashReporter, splashScreen} = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const loadSession = useCallback(async () => {
    try {
      await dispatch(restoreSession());
      setIsLoaded(true);
    } catch (loadError) {
      crashReporter.recordError(loadError);
      setError(loadError);
    }
    await splashScreen.hideSplash();
  }, [crashReporter, dispatch, splashScreen]);

  useEffect(() => {
    void loadSession();
  }, [loadSession]);

  return isLoaded ? children : <StartupView error={error} onRetry={loadSession} />;
}
