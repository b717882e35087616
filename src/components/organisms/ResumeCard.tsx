import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCountdown} from '../../hooks/useCountdown';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import {useResumableAttemptId} from '../../hooks/useResumableAttemptId';
import {useAppSelector} from '../../store/hooks';
import type {LocalAttempt} from '../../store/localAttempt';
import {applyInactiveTime, getTestRemainingMs, resolveSession} from '../../store/runnerSession';
import {selectRunnerSession} from '../../store/runnerSlice';
import {formatQuestionPosition, formatSectionTitle} from '../../utils/formatSection';
import {joinDetails} from '../../utils/joinDetails';
import {getTestPages} from '../../utils/testPages';
import {AttemptCard} from '../molecules/AttemptCard';

type ResumeCardProps = {itemId?: string; kind?: Schemas['ItemSummary']['kind']};
type AttemptProps = {attempt: LocalAttempt; item: Schemas['ItemDetail']};

/** Offers the newest unfinished test or mock interview. Renders nothing if there is none. */
export function ResumeCard({itemId, kind}: ResumeCardProps): ReactElement | null {
  const attemptId = useResumableAttemptId(itemId, kind);
  return attemptId === undefined ? null : <AttemptLoader attemptId={attemptId} />;
}

function AttemptLoader({attemptId}: {attemptId: string}) {
  const {attempt, item} = useLocalAttempt(attemptId);
  const Card = item?.kind === 'test' ? TestCard : InterviewCard;
  return attempt && item ? <Card attempt={attempt} item={item} /> : null;
}

function TestCard({attempt, item}: AttemptProps) {
  const {t} = useTranslation(['tests', 'common']);
  const navigation = useAppNavigation();
  const storedSession = useAppSelector(state => selectRunnerSession(state, attempt.id));
  const session = applyInactiveTime(
    resolveSession(storedSession, attempt, item.sections),
    Date.now(),
  );
  // A mock's timer is running, so the card must render again as time passes.
  useCountdown(useIsFocused() && session.mode === 'mock' ? session.deadline : null);

  const pages = getTestPages(item.sections);
  const pageNumber =
    pages.findIndex(
      page => page.sectionIndex === session.sectionIndex && page.pageIndex === session.pageIndex,
    ) + 1;
  const question = pages[pageNumber - 1]?.question;
  const section = item.sections[session.sectionIndex];
  const isFinished = session.phase === 'finished';
  const remainingSeconds = getTestRemainingMs(session) / 1000;
  return (
    <AttemptCard
      badge={t(isFinished ? 'resume.timeUp' : 'resume.inProgress')}
      remainingSeconds={remainingSeconds}
      title={item.title}
      details={
        isFinished || !section || !question
          ? t('resume.answersSaved')
          : joinDetails(formatSectionTitle(section), formatQuestionPosition(question, section))
      }
      fraction={isFinished ? 1 : pageNumber / (pages.length + 1)}
      action={{
        label: t(isFinished ? 'resume.seeResults' : 'common:actions.resume'),
        onPress: () => navigation.navigate('TestRunner', {attemptId: attempt.id}),
      }}
    />
  );
}

function InterviewCard({attempt, item}: AttemptProps) {
  const {t} = useTranslation(['tests', 'interviews', 'common']);
  const navigation = useAppNavigation();
  const number = (attempt.position?.pageIndex ?? 0) + 1;
  const count = item.questionCount;
  return (
    <AttemptCard
      badge={t('resume.inProgress')}
      title={item.title}
      details={
        number > count
          ? t('resume.answersSaved')
          : t('interviews:questionPosition', {number, count})
      }
      fraction={number / (count + 1)}
      action={{
        label: t('common:actions.resume'),
        onPress: () => navigation.navigate('MockInterview', {attemptId: attempt.id}),
      }}
    />
  );
}
