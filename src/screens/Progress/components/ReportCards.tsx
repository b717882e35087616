import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSpeakingTrends} from '../../../api/progress';
import type {Schemas} from '../../../api/types';
import {LevelCheckPrompt} from '../../../components/organisms/LevelCheckPrompt';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import type {Goal} from '../../../utils/profileOptions';
import type {Section} from '../../../utils/sections';
import {CardFallback} from './CardFallback';
import {EstimateCard} from './EstimateCard';
import {NextSteps} from './NextSteps';
import {SpeakingTrendsCard} from './SpeakingTrendsCard';
import {StreakCard} from './StreakCard';
import {TaskTypeList} from './TaskTypeList';

type ReportCardsProps = {
  goal: Goal;
  /** Undefined unless the selected skill is a section of an exam. */
  section: Section | undefined;
  report: Schemas['ScoreReport'];
  trend: Schemas['SkillTrend'];
};

export function ReportCards({goal, section, report, trend}: ReportCardsProps): ReactElement {
  const {t} = useTranslation('progress');
  const openPractice = useOpenPractice(goal);
  const speakingQuery = useSpeakingTrends(goal);
  const includesSpeaking = goal !== 'gre' && (!section || section === 'speaking');
  const speaking = includesSpeaking ? speakingQuery.data : undefined;
  return (
    <>
      {report.skills.some(({estimate}) => estimate.score) ? (
        <EstimateCard trend={trend} onPractise={() => openPractice({section})} />
      ) : (
        <LevelCheckPrompt goal={goal} title={t('noScores')} />
      )}
      {!section && <StreakCard />}
      <NextSteps goal={goal} mistakeCount={section ? 0 : report.mistakeCount} speaking={speaking} />
      <TaskTypeList
        goal={goal}
        taskTypes={report.taskTypes.filter(entry => !section || entry.section === section)}
      />
      {speaking && <SpeakingTrendsCard goal={goal} speaking={speaking} />}
      {includesSpeaking && !speaking && <CardFallback query={speakingQuery} />}
    </>
  );
}
