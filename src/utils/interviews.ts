import type {EvaluationState} from '../api/evaluations';
import type {Schemas} from '../api/types';
import {i18n} from '../i18n';
import type {LocalResponse} from '../store/localAttempt';
import {formatDuration} from './formatDuration';
import {joinDetails} from './joinDetails';
import {getTestPages} from './testPages';

export type InterviewType = NonNullable<Schemas['ItemSummary']['interviewType']>;

/** `queued` has no result until the server is reachable; `unscorable` holds no usable speech. */
export type AnswerStatus = 'scoring' | 'queued' | 'scored' | 'unscorable' | 'failed';

export interface InterviewAnswer {
  response: LocalResponse;
  evaluation: Schemas['EvaluationView'] | undefined;
  status: AnswerStatus;
}

/** A question, its newest answer and then the answers to that one's follow-ups. */
export interface InterviewExchange {
  question: Schemas['QuestionView'];
  answers: InterviewAnswer[];
}

interface CriterionCoverage {
  index: number;
  label: string;
  /** The index in `answers` of the first one that covers the criterion, or null. */
  answerIndex: number | null;
}

/** A mock interview or a level check, as opposed to a tutorial. */
export function isMockInterview({
  section,
  format,
}: Pick<Schemas['ItemSummary'], 'section' | 'format'>): boolean {
  return section === 'interview' && format !== null;
}

export function formatInterviewLength(item: Schemas['ItemSummary']): string {
  return joinDetails(
    i18n.t('questionCount', {count: item.questionCount}),
    formatDuration(item.durationSeconds),
  );
}

export function listQuestions(item: Schemas['ItemDetail']): Schemas['QuestionView'][] {
  return getTestPages(item.sections).map(page => page.question);
}

/** Returns the responses of an exchange. A new answer supersedes all the earlier ones. */
export function listCurrentResponses(
  recordings: LocalResponse[],
  questionId: string,
): LocalResponse[] {
  const responses = recordings
    .filter(response => response.questionId === questionId && response.referenceText === null)
    .sort((first, second) => first.version - second.version);
  const startIndex = responses.map(response => response.followUpIndex).lastIndexOf(null);
  return startIndex === -1 ? [] : responses.slice(startIndex);
}

export function getAnswerStatus(
  {evaluation, phase}: Pick<EvaluationState, 'evaluation' | 'phase'>,
  isServerReachable: boolean,
): AnswerStatus {
  if (evaluation?.speaking) {
    return 'scored';
  }
  if (evaluation?.unscorableReason) {
    return 'unscorable';
  }
  if (phase === 'finished' || phase === 'refused') {
    return 'failed';
  }
  if (!isServerReachable && phase !== 'loading') {
    return 'queued';
  }
  return phase === 'error' ? 'failed' : 'scoring';
}

export function getCoverage({question, answers}: InterviewExchange): CriterionCoverage[] {
  return question.rubricCriteria.map(({label}, index) => {
    const answerIndex = answers.findIndex(({evaluation}) => evaluation?.coverage[index]?.isCovered);
    return {index, label, answerIndex: answerIndex === -1 ? null : answerIndex};
  });
}
