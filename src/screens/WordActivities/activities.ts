import {createGlossSplitter, type TextRun} from '../../components/organisms/passage/passageText';
import type {CardProgressState} from '../../store/cardProgressSlice';
import {BOXES} from '../../store/cardSchedule';
import {shuffleValues} from '../../utils/shuffleValues';
import {isDialogue, type WordCard} from '../../utils/wordCards';
import {selectDistinctCards} from './synonyms';

const OPTION_COUNT = 4;
const MIN_OPTION_COUNT = 3;
const BOARD_COUNT = 3;
const CLOZE_QUESTION_COUNT = 8;

export const MAX_ACTIVITY_CARD_COUNT = OPTION_COUNT * BOARD_COUNT;

/** The same cards in two orders. */
export type MatchBoard = {words: WordCard[]; definitions: WordCard[]};

export interface ClozeQuestion {
  card: WordCard;
  /** The runs that have an `entry` are the blanks. */
  runs: TextRun[];
  options: WordCard[];
}

/** Orders the cards that have a definition by box, at random within one. New cards come last. */
function sortByWeakness(cards: WordCard[], progress: CardProgressState): WordCard[] {
  const getRank = ({id}: WordCard) => progress[id]?.box ?? BOXES.length + 1;
  return shuffleValues(cards.filter(card => card.entry.definition !== '')).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

export function buildMatchBoards(cards: WordCard[], progress: CardProgressState): MatchBoard[] {
  const boards: MatchBoard[] = [];
  let remainingCards = sortByWeakness(cards, progress);
  while (boards.length < BOARD_COUNT) {
    const words = selectDistinctCards(remainingCards, OPTION_COUNT);
    if (words.length < MIN_OPTION_COUNT) {
      break;
    }
    boards.push({words, definitions: shuffleValues(words)});
    remainingCards = remainingCards.filter(card => !words.includes(card));
  }
  return boards;
}

export function buildClozeQuestions(
  cards: WordCard[],
  progress: CardProgressState,
): ClozeQuestion[] {
  const questions: ClozeQuestion[] = [];
  const sortedCards = sortByWeakness(cards, progress);
  for (const card of sortedCards) {
    if (questions.length === CLOZE_QUESTION_COUNT) {
      break;
    }
    const runs = findExampleRuns(card);
    const options = runs ? selectOptions(card, sortedCards) : [];
    if (runs && options.length >= MIN_OPTION_COUNT) {
      questions.push({card, runs, options});
    }
  }
  return questions;
}

/** Prefers a single sentence to a conversation. */
function findExampleRuns({entry, sentence = ''}: WordCard): TextRun[] | undefined {
  return [sentence, ...entry.examples]
    .sort((first, second) => Number(isDialogue(first)) - Number(isDialogue(second)))
    .map(createGlossSplitter([entry]))
    .find(runs => runs.some(run => run.entry));
}

/** A phrase that inflects is a phrasal verb. */
function getWordClass({entry: {partOfSpeech, forms}}: WordCard): string | null {
  return partOfSpeech === 'phrase' && forms.length > 1 ? 'verb' : partOfSpeech;
}

/** The distractors have the answer's word class, so grammar alone does not reveal it. */
function selectOptions(answer: WordCard, cards: WordCard[]): WordCard[] {
  const distractors = cards.filter(card => getWordClass(card) === getWordClass(answer));
  return shuffleValues(selectDistinctCards([answer, ...shuffleValues(distractors)], OPTION_COUNT));
}

/** Writes "a(n)" before a blank, because either article would reveal the answer's first sound. */
export function formatClozeText(runs: TextRun[], blank: string): string {
  return runs
    .map(({text, entry}) => (entry ? blank : text.replace(/\b(a)n? $/i, '$1(n) ')))
    .join('');
}
