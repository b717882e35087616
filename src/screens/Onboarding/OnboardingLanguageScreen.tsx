import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Column} from '../../components/atoms/Layout';
import type {RootScreenProps} from '../../navigation/types';
import {type Language, LANGUAGES} from '../../utils/profileOptions';
import {LanguageCard} from './components/LanguageCard';
import {OnboardingStep} from './components/OnboardingStep';

export function OnboardingLanguageScreen({
  navigation,
  route,
}: RootScreenProps<'OnboardingLanguage'>): ReactElement {
  const {t} = useTranslation(['auth', 'account', 'common']);
  const [language, setLanguage] = useState<Language | null>(null);

  function openNextStep() {
    if (language !== null) {
      navigation.navigate('OnboardingSchedule', {...route.params, translationLang: language});
    }
  }

  return (
    <OnboardingStep
      stepNumber={2}
      heading={t('onboarding.languageTitle')}
      message={t('onboarding.languageMessage')}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={language === null}
          onPress={openNextStep}
        />
      }
    >
      <Column role="radiogroup" aria-label={t('account:profile.language')} gap="md">
        {LANGUAGES.map(option => (
          <LanguageCard
            key={option}
            language={option}
            isSelected={option === language}
            onPress={() => setLanguage(option)}
          />
        ))}
      </Column>
    </OnboardingStep>
  );
}
