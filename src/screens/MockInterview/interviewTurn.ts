import {getCoverage, type InterviewExchange} from '../../utils/interviews';

const MAX_FOLLOW_UP_COUNT = 2;

export type InterviewTurn =
  /** The learner answers the question, or the follow-up of the criterion at `followUpIndex`. */
  {kind: 'answer'; followUpIndex?: number} | {kind: 'wait'} | {kind: 'advance'};

/** Decides what happens next in the exchange that is in progress. */
export function getNextTurn(exchange: InterviewExchange): InterviewTurn {
  const [mainAnswer, ...followUpAnswers] = exchange.answers;
  if (mainAnswer === undefined || mainAnswer.status === 'unscorable') {
    return {kind: 'answer'};
  }
  const askedIndexes = followUpAnswers.map(({response}) => response.followUpIndex);
  const missingCriterion = getCoverage(exchange).find(
    ({index, answerIndex}) => answerIndex === null && !askedIndexes.includes(index),
  );
  if (missingCriterion === undefined || followUpAnswers.length >= MAX_FOLLOW_UP_COUNT) {
    return {kind: 'advance'};
  }
  switch ((followUpAnswers.at(-1) ?? mainAnswer).status) {
    case 'scoring':
      return {kind: 'wait'};
    case 'scored':
      return {kind: 'answer', followUpIndex: missingCriterion.index};
    default:
      return {kind: 'advance'};
  }
}
