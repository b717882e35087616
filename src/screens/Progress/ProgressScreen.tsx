import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../api/profile';
import {useScoreReport} from '../../api/progress';
import {ChipRow} from '../../components/molecules/ChipRow';
import {QueryFallback} from '../../components/organisms/QueryView';
import {SelectChip} from '../../components/organisms/SelectChip';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import type {Skill} from '../../utils/formatEstimate';
import {type Goal, GOALS} from '../../utils/profileOptions';
import {ReportSkeleton} from './components/ReportSkeleton';
import {ReportView} from './components/ReportView';

export function ProgressScreen({route}: RootScreenProps<'Progress'>): ReactElement {
  const {t} = useTranslation(['progress', 'common']);
  const profileGoal = useProfile().data?.goal;
  const [selectedGoal, setSelectedGoal] = useState<Goal>();
  const goal = selectedGoal ?? profileGoal;
  const options = GOALS.map(value => ({value, label: t(`common:goal.${value}`)}));
  return (
    <StackScreen
      title={t('title')}
      body="fixed"
      actions={
        goal && (
          <SelectChip<Goal>
            label={t('goal')}
            options={options}
            value={goal}
            onChange={setSelectedGoal}
          />
        )
      }
    >
      {goal && <GoalProgress key={goal} goal={goal} initialSkill={route.params?.skill} />}
    </StackScreen>
  );
}

function GoalProgress({goal, initialSkill}: {goal: Goal; initialSkill: Skill | undefined}) {
  const {t} = useTranslation('progress');
  const query = useScoreReport(goal);
  const [skill, setSkill] = useState(initialSkill);
  const report = query.data;
  if (report === undefined) {
    return <QueryFallback query={query} skeleton={<ReportSkeleton />} />;
  }
  const trends = [report.overall, ...report.skills];
  const trend = trends.find(({estimate}) => estimate.skill === skill) ?? report.overall;
  return (
    <>
      <ChipRow<Skill>
        label={t('skills.filter')}
        options={trends.map(({estimate}) => ({
          value: estimate.skill,
          label: t(`skill.${estimate.skill}`),
        }))}
        value={trend.estimate.skill}
        onChange={setSkill}
      />
      <ReportView key={trend.estimate.skill} goal={goal} report={report} trend={trend} />
    </>
  );
}
