import type {Schemas} from '../api/types';

/** A learner's private set of missed questions is the only test without a format. */
export function isMistakeReview({
  kind,
  format,
}: Pick<Schemas['ItemSummary'], 'kind' | 'format'>): boolean {
  return kind === 'test' && format === null;
}
