import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';

import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTheme} from '../theme/useTheme';
import {accountScreens} from './routes/account';
import {authScreens, onboardingScreens} from './routes/auth';
import {editorScreens} from './routes/editor';
import {feedbackScreens} from './routes/feedback';
import {interviewsScreens} from './routes/interviews';
import {mediaScreens} from './routes/media';
import {offlineScreens} from './routes/offline';
import {progressScreens} from './routes/progress';
import {testsScreens} from './routes/tests';
import {wordsScreens} from './routes/words';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

type NavigationFlow = 'signedOut' | 'onboarding' | 'app';

const SCREENS_BY_FLOW: Record<NavigationFlow, ReactElement> = {
  signedOut: authScreens,
  onboarding: onboardingScreens,
  app: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {accountScreens}
      {editorScreens}
      {feedbackScreens}
      {interviewsScreens}
      {mediaScreens}
      {offlineScreens}
      {progressScreens}
      {testsScreens}
      {wordsScreens}
    </>
  ),
};

export function RootNavigator({flow}: {flow: NavigationFlow}): ReactElement {
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 any swipe to the right would go back, even one that seeks or rates a card.
          fullScreenGestureEnabled: false,
        }}
      >
        {SCREENS_BY_FLOW[flow]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [scheme, colors],
  );
}
