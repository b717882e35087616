import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Row} from '../../components/atoms/Layout';
import {TextButton} from '../../components/atoms/TextButton';
import {useSignOut} from '../../hooks/useSignOut';
import type {RootScreenProps} from '../../navigation/types';
import {type Goal, GOALS} from '../../utils/profileOptions';
import {GoalCard} from './components/GoalCard';
import {OnboardingStep} from './components/OnboardingStep';

export function OnboardingScreen({navigation}: RootScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation(['auth', 'account', 'common']);
  const signOut = useSignOut();
  const [goal, setGoal] = useState<Goal | null>(null);

  return (
    <OnboardingStep
      stepNumber={1}
      heading={t('onboarding.goalTitle')}
      message={t('onboarding.goalMessage')}
      actions={
        <TextButton
          label={t('account:signOut.action')}
          color="textSecondary"
          onPress={signOut.mutate}
        />
      }
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={goal === null}
          onPress={() => goal && navigation.navigate('OnboardingLanguage', {goal})}
        />
      }
    >
      <Row wrap role="radiogroup" aria-label={t('account:profile.goal')} align="stretch" gap="md">
        {GOALS.map(option => (
          <GoalCard
            key={option}
            goal={option}
            isSelected={option === goal}
            onPress={() => setGoal(option)}
          />
        ))}
      </Row>
    </OnboardingStep>
  );
}
