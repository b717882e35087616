import {type ReactElement, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './components/organisms/ErrorBoundary';
import {AccountProvider} from './root/AccountProvider';
import {AppContent} from './root/AppContent';
import {AppProviders} from './root/AppProviders';
import {createRuntime} from './root/createRuntime';
import {SessionLoader} from './root/SessionLoader';
import type {Services} from './services/ServicesContext';

export function App({services}: {services: Services}): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppProviders runtime={runtime}>
        <SessionLoader>
          <ErrorBoundary onError={services.crashReporter.recordError}>
            <AccountProvider>
              <AppContent />
            </AccountProvider>
          </ErrorBoundary>
        </SessionLoader>
      </AppProviders>
    </SafeAreaProvider>
  );
}
