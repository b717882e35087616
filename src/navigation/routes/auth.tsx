import {OnboardingScreen} from '../../screens/Onboarding/OnboardingScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import {Stack} from '../Stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: undefined;
};

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);

export const onboardingScreens = <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
