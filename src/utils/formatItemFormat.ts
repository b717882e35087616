import type {Schemas} from '../api/types';
import {i18n} from '../i18n';
import {isMistakeReview} from './isMistakeReview';

/** "Short mock", or the item's kind if it has no format: "Deck". */
export function formatItemFormat({
  format,
  kind,
}: Pick<Schemas['ItemSummary'], 'format' | 'kind'>): string {
  if (isMistakeReview({format, kind})) {
    return i18n.t('mistakeReview');
  }
  return format ? i18n.t(`format.${format}`) : i18n.t(`itemKind.${kind}`);
}
