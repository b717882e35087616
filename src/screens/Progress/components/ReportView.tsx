import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttemptPages} from '../../../api/attemptPages';
import {invalidateAttempts} from '../../../api/attempts';
import type {Schemas} from '../../../api/types';
import {SECTION_ICONS} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {ScreenList} from '../../../components/templates/ScreenList';
import type {Goal} from '../../../utils/profileOptions';
import type {Section} from '../../../utils/sections';
import {AttemptRow} from './AttemptRow';
import {CardFallback} from './CardFallback';
import {ReportCards} from './ReportCards';

type ReportViewProps = {
  goal: Goal;
  report: Schemas['ScoreReport'];
  /** The selected skill's. */
  trend: Schemas['SkillTrend'];
};

function isSection(skill: string): skill is Section {
  return skill in SECTION_ICONS;
}

/** The report's cards above the past attempts of the selected goal and section. */
export function ReportView({goal, report, trend}: ReportViewProps): ReactElement {
  const {t} = useTranslation('progress');
  const queryClient = useQueryClient();
  const {skill} = trend.estimate;
  const section = isSection(skill) ? skill : undefined;
  const attemptsQuery = useAttemptPages({goal, section});
  return (
    <ScreenList
      data={attemptsQuery.data}
      keyExtractor={attempt => attempt.id}
      renderItem={({item}) => <AttemptRow attempt={item} />}
      pagination={attemptsQuery}
      onRefresh={() => invalidateAttempts(queryClient)}
      ListHeaderComponent={
        <>
          <ReportCards goal={goal} section={section} report={report} trend={trend} />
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
