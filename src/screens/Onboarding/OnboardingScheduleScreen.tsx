import {startOfToday} from 'date-fns/startOfToday';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateProfile} from '../../api/profile';
import {Button} from '../../components/atoms/Button';
import {DateField} from '../../components/molecules/DateField';
import {FieldFrame} from '../../components/molecules/FieldFrame';
import {Notice} from '../../components/molecules/Notice';
import {TargetScorePicker} from '../../components/molecules/TargetScorePicker';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootScreenProps} from '../../navigation/types';
import {getGoalKind, serializeExamDate} from '../../utils/profileOptions';
import {GoalSummary} from './components/GoalSummary';
import {OnboardingStep} from './components/OnboardingStep';

export function OnboardingScheduleScreen({
  route,
}: RootScreenProps<'OnboardingSchedule'>): ReactElement {
  const {t} = useTranslation(['auth', 'account']);
  const profileUpdate = useUpdateProfile();
  const [examDate, setExamDate] = useState<Date | null>(null);
  const [targetScore, setTargetScore] = useState<number | null>(null);
  const {goal} = route.params;
  const goalKind = getGoalKind(goal);

  function saveProfile() {
    profileUpdate.mutate({
      ...route.params,
      examDate: examDate && serializeExamDate(examDate),
      targetScore,
    });
  }

  return (
    <OnboardingStep
      stepNumber={3}
      heading={t(`onboarding.scheduleTitle.${goalKind}`)}
      message={t('onboarding.scheduleMessage')}
      footer={
        <>
          {profileUpdate.isError && (
            <Notice tone="error" message={getErrorMessage(profileUpdate.error)} />
          )}
          <Button
            label={t('onboarding.finish')}
            isLoading={profileUpdate.isPending}
            onPress={saveProfile}
          />
        </>
      }
    >
      <GoalSummary goal={goal} examDate={examDate} targetScore={targetScore} />
      <DateField
        label={t(`account:profile.date.${goalKind}`)}
        placeholder={t('onboarding.datePlaceholder')}
        minimumDate={startOfToday()}
        value={examDate}
        onChange={setExamDate}
        onClear={() => setExamDate(null)}
      />
      {goalKind === 'exam' && (
        <FieldFrame label={t('account:profile.targetScore')}>
          <TargetScorePicker goal={goal} value={targetScore} onChange={setTargetScore} />
        </FieldFrame>
      )}
    </OnboardingStep>
  );
}
