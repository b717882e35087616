import type {Schemas} from '../api/types';
import {i18n} from '../i18n';

/** "Short mock", or the item's kind if it has no format: "Deck". */
export function formatItemFormat({
  format,
  kind,
}: Pick<Schemas['ItemSummary'], 'format' | 'kind'>): string {
  return format ? i18n.t(`format.${format}`) : i18n.t(`itemKind.${kind}`);
}
