import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttemptPages} from '../../../api/attemptPages';
import {invalidateAttempts} from '../../../api/attempts';
import {useSpeakingTrends} from '../../../api/progress';
import type {Schemas} from '../../../api/types';
import {SECTION_ICONS} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {LevelCheckPrompt} from '../../../components/organisms/LevelCheckPrompt';
import {ScreenList} from '../../../components/templates/ScreenList';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import type {Goal} from '../../../utils/profileOptions';
import type {Section} from '../../../utils/sections';
import {AttemptRow} from './AttemptRow';
import {CardFallback} from './CardFallback';
import {EstimateCard} from './EstimateCard';
import {NextSteps} from './NextSteps';
import {SpeakingTrendsCard} from './SpeakingTrendsCard';
import {StreakCard} from './StreakCard';
import {TaskTypeList} from './TaskTypeList';

type ReportViewProps = {
  goal: Goal;
  report: Schemas['ScoreReport'];
  /** The selected skill's. */
  trend: Schemas['SkillTrend'];
};

export function ReportView(props: ReportViewProps): ReactElement {
  const {t} = useTranslation('progress');
  const queryClient = useQueryClient();
  const attemptsQuery = useAttemptPages();
  return (
    <ScreenList
      data={attemptsQuery.data}
      keyExtractor={attempt => attempt.id}
      renderItem={({item}) => <AttemptRow attempt={item} />}
      pagination={attemptsQuery}
      onRefresh={() => invalidateAttempts(queryClient)}
      ListHeaderComponent={
        <>
          <ReportCards {...props} />
          <SectionHeading title={t('attempts.title')} />
        </>
      }
      ListEmptyComponent={
        attemptsQuery.data ? (
          <Text color="textSecondary">{t('attempts.emptyMessage')}</Text>
        ) : (
          <CardFallback query={attemptsQuery} />
        )
      }
    />
  );
}

function isSection(skill: string): skill is Section {
  return skill in SECTION_ICONS;
}

function ReportCards({goal, report, trend}: ReportViewProps) {
  const {t} = useTranslation('progress');
  const openPractice = useOpenPractice(goal);
  const speakingQuery = useSpeakingTrends(goal);
  const {skill} = trend.estimate;
  const section = isSection(skill) ? skill : undefined;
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
