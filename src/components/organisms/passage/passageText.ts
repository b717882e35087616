import type {Schemas} from '../../../api/types';

type LexiconEntry = Schemas['LexiconEntryView'];

const SENTENCE_PATTERN = /.+?(?:[.!?]["'”’)]*\s+(?=["'“‘(]?[A-Z0-9])|$)/gs;
const ABBREVIATION_AT_END = /\b(?:Mrs?|Ms|Dr|Prof|St|Mt|vs|e\.g|i\.e|[A-Z])\.\s+$/;

export interface TextRun {
  text: string;
  /** Set if the run is a form of a glossed word. */
  entry?: LexiconEntry;
}

/** Splits `paragraph` into sentences that keep their trailing space. Hermes has no `Intl.Segmenter`. */
export function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  for (const fragment of paragraph.match(SENTENCE_PATTERN) ?? []) {
    const continuesSentence = ABBREVIATION_AT_END.test(sentences.at(-1) ?? '');
    sentences.push(continuesSentence ? `${sentences.pop()}${fragment}` : fragment);
  }
  return sentences;
}

/** Returns the sentence of `text` that contains the character at `characterIndex`. */
export function findSentenceAt(text: string, characterIndex: number): string {
  let endIndex = 0;
  for (const sentence of splitSentences(text)) {
    endIndex += sentence.length;
    if (characterIndex < endIndex) {
      return sentence.trim();
    }
  }
  return '';
}

export function getSentenceId(paragraphIndex: number, sentenceIndex: number): string {
  return `${paragraphIndex}.${sentenceIndex}`;
}

/** Returns the ids of the sentences that `quotation` overlaps. */
export function findQuotedSentenceIds(paragraphs: string[], quotation: string): string[] {
  const paragraphIndex = paragraphs.findIndex(paragraph => paragraph.includes(quotation));
  const paragraph = paragraphs[paragraphIndex] ?? '';
  const quotationStart = paragraph.indexOf(quotation);
  let sentenceEnd = 0;
  return splitSentences(paragraph).flatMap((sentence, sentenceIndex) => {
    const sentenceStart = sentenceEnd;
    sentenceEnd += sentence.length;
    const overlaps =
      sentenceStart < quotationStart + quotation.length && sentenceEnd > quotationStart;
    return overlaps ? [getSentenceId(paragraphIndex, sentenceIndex)] : [];
  });
}

/** Returns a function that splits text at each whole-word occurrence of a form of `entries`. */
export function createGlossSplitter(entries: LexiconEntry[]): (text: string) => TextRun[] {
  const entriesByForm = new Map(
    entries.flatMap(entry => entry.forms.map(form => [form, entry] as const)),
  );
  if (entriesByForm.size === 0) {
    return text => [{text}];
  }
  // Longest first, so that a phrase wins over a word that starts it.
  const alternatives = [...entriesByForm.keys()]
    .sort((first, second) => second.length - first.length)
    .map(form => form.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = new RegExp(`\\b(${alternatives.join('|')})\\b`, 'i');
  return text =>
    text
      .split(pattern)
      .filter(run => run !== '')
      .map(run => ({text: run, entry: entriesByForm.get(run.toLowerCase())}));
}

export function findLineWithWord(
  lines: Schemas['TrackLine'][],
  entry: LexiconEntry,
): Schemas['TrackLine'] | undefined {
  const splitGlosses = createGlossSplitter([entry]);
  return lines.find(({text}) => splitGlosses(text).some(run => run.entry));
}
