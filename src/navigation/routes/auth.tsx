import {LegalScreen} from '../../screens/Legal/LegalScreen';
import {OnboardingLanguageScreen} from '../../screens/Onboarding/OnboardingLanguageScreen';
import {OnboardingScheduleScreen} from '../../screens/Onboarding/OnboardingScheduleScreen';
import {OnboardingScreen} from '../../screens/Onboarding/OnboardingScreen';
import {PasswordResetScreen} from '../../screens/PasswordReset/PasswordResetScreen';
import {SignInScreen} from '../../screens/SignIn/SignInScreen';
import {SignUpScreen} from '../../screens/SignUp/SignUpScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import type {Goal, Language} from '../../utils/profileOptions';
import {Stack} from '../Stack';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: {email: string} | undefined;
  SignUp: {email: string} | undefined;
  PasswordReset: {email: string} | undefined;
};

export type OnboardingParamList = {
  Onboarding: undefined;
  OnboardingLanguage: {goal: Goal};
  OnboardingSchedule: {goal: Goal; translationLang: Language};
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </>
);

export const onboardingScreens = (
  <>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="OnboardingLanguage" component={OnboardingLanguageScreen} />
    <Stack.Screen name="OnboardingSchedule" component={OnboardingScheduleScreen} />
  </>
);
