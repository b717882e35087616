import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import {ApiClientContext} from '../api/client';
import {ToastProvider} from '../components/organisms/ToastProvider';
import {i18n} from '../i18n';
import {ServicesContext} from '../services/ServicesContext';
import {useAppSelector} from '../store/hooks';
import {selectAppearance} from '../store/preferencesSlice';
import {ThemeProvider} from '../theme/ThemeProvider';
import type {Runtime} from './createRuntime';

type AppProvidersProps = {runtime: Runtime; children: ReactNode};

export function AppProviders({runtime, children}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <ApiClientContext value={runtime.api}>
        <Provider store={runtime.store}>
          <InterfaceProviders>{children}</InterfaceProviders>
        </Provider>
      </ApiClientContext>
    </ServicesContext>
  );
}

function InterfaceProviders({children}: {children: ReactNode}) {
  const appearance = useAppSelector(selectAppearance);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance={appearance}>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
