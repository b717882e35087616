import type {LexiconEntry} from '../../utils/wordCards';

const STEM_LENGTH = 5;
const ENGLISH_WORD_PATTERN = /[a-z]{4,}/g;
/** Words that occur in definitions of every kind. */
const GENERIC_WORD_PATTERN =
  /^(?:some.*|any.*|things?|person|people|that|than|with|from|very|what|when|which|your|have|having|about|into|more|other|another|make|made|being|used|because|usually|often|their|they|them)$/;
/** Chinese characters that only mark a part of speech or a negation. */
const GRAMMATICAL_CHARACTER_PATTERN = /[的地使不人者]|[^\u3400-\u9fff]/g;

/** Chinese synonyms nearly always share a character, even where the English definitions differ. */
function listMeaningTokens({
  word,
  definition,
  translations: {zh, ...translations},
}: LexiconEntry): string[] {
  const englishWords = `${word} ${definition}`.toLowerCase().match(ENGLISH_WORD_PATTERN) ?? [];
  return [
    word.toLowerCase(),
    ...englishWords
      .filter(token => !GENERIC_WORD_PATTERN.test(token))
      .map(token => token.slice(0, STEM_LENGTH)),
    ...zh.replace(GRAMMATICAL_CHARACTER_PATTERN, ''),
    ...Object.values(translations).flatMap(translation => translation.split(/[,;،]\s*/)),
  ].filter(Boolean);
}

/**
 * Returns the first `maxCount` cards that share no token of meaning with an earlier one. It errs
 * towards exclusion, because a synonym among the options would be a second correct answer.
 */
export function selectDistinctCards<Card extends {entry: LexiconEntry}>(
  cards: Card[],
  maxCount: number,
): Card[] {
  const selectedCards: Card[] = [];
  const usedTokens = new Set<string>();
  for (const card of cards) {
    if (selectedCards.length === maxCount) {
      break;
    }
    const tokens = listMeaningTokens(card.entry);
    if (!tokens.some(token => usedTokens.has(token))) {
      selectedCards.push(card);
      tokens.forEach(token => usedTokens.add(token));
    }
  }
  return selectedCards;
}
