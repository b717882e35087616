import type {Schemas} from '../../api/types';
import {getCoverage, type InterviewExchange} from '../../utils/interviews';
import {sumValues} from '../../utils/sumValues';

const MIN_CLEAR_PRONUNCIATION = 55;

type Feedback = Schemas['SpeakingFeedback'];

export interface Delivery extends Pick<Feedback, 'pronunciation' | 'accuracy' | 'fluency'> {
  wordsPerMinute: number;
  longPauseCount: number;
  fillerCount: number;
}

/** Every outcome except `pending` and `complete` asks for another try. Length plays no part. */
type ExchangeOutcome =
  'pending' | 'complete' | 'incomplete' | 'unclear' | 'skipped' | 'unscorable' | 'failed';

export function getOutcome(exchange: InterviewExchange): ExchangeOutcome {
  const [mainAnswer] = exchange.answers;
  if (mainAnswer === undefined) {
    return 'skipped';
  }
  if (exchange.answers.some(({status}) => status === 'scoring' || status === 'queued')) {
    return 'pending';
  }
  const feedback = mainAnswer.evaluation?.speaking;
  if (!feedback) {
    return mainAnswer.status === 'unscorable' ? 'unscorable' : 'failed';
  }
  if (getCoverage(exchange).some(({answerIndex}) => answerIndex !== 0)) {
    return 'incomplete';
  }
  return feedback.pronunciation < MIN_CLEAR_PRONUNCIATION ? 'unclear' : 'complete';
}

/** A skipped question misses its criteria. An answer without a result is left out. */
export function countCriteria(exchanges: InterviewExchange[]): {
  coveredCount: number;
  count: number;
} {
  const criteria = exchanges
    .filter(({answers: [mainAnswer]}) => mainAnswer === undefined || mainAnswer.status === 'scored')
    .flatMap(getCoverage);
  const coveredCount = criteria.filter(({answerIndex}) => answerIndex !== null).length;
  return {coveredCount, count: criteria.length};
}

/** Scores and pace are means weighted by word count. Returns null if no answer is scored. */
export function measureDelivery(exchanges: InterviewExchange[]): Delivery | null {
  const results = exchanges
    .flatMap(({answers}) => answers)
    .flatMap(({evaluation}) => evaluation?.speaking ?? []);
  const sumMeasure = (getValue: (feedback: Feedback) => number) => sumValues(results.map(getValue));
  const wordCount = sumMeasure(({measures}) => measures.wordCount);
  if (wordCount === 0) {
    return null;
  }
  const averageMeasure = (getValue: (feedback: Feedback) => number) =>
    Math.round(
      sumMeasure(feedback => getValue(feedback) * feedback.measures.wordCount) / wordCount,
    );
  return {
    pronunciation: averageMeasure(feedback => feedback.pronunciation),
    accuracy: averageMeasure(feedback => feedback.accuracy),
    fluency: averageMeasure(feedback => feedback.fluency),
    wordsPerMinute: averageMeasure(({measures}) => measures.wordsPerMinute),
    longPauseCount: sumMeasure(
      ({measures}) => measures.pauses.filter(pause => pause.isLong).length,
    ),
    fillerCount: sumMeasure(({measures}) => measures.fillerCount),
  };
}
