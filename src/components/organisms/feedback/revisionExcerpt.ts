import type {Schemas} from '../../../api/types';
import {findSentenceAt} from '../passage/passageText';

type Segment = Schemas['RevisionSegment'];

const CONTEXT_WORD_COUNT = 5;

function splitWords(segment: Segment): string[] {
  return segment.original.replace(/\s+/g, ' ').split(' ');
}

/** Returns the sentence around the segment at `index`, with every change applied. */
export function getRevisedSentence(segments: readonly Segment[], index: number): string {
  const texts = segments.map(({original, change}) => change?.replacement ?? original);
  return findSentenceAt(texts.join(''), texts.slice(0, index).join('').length);
}

/** Returns the change at `index` with a few of the unchanged words on each side. */
export function getRevisionExcerpt(segments: readonly Segment[], index: number): Segment[] {
  return segments.flatMap((segment, segmentIndex) => {
    if (segmentIndex === index) {
      return [segment];
    }
    if (Math.abs(segmentIndex - index) > 1 || segment.change !== null) {
      return [];
    }
    // The space next to the change yields an empty word, which must be kept.
    const words = splitWords(segment);
    const keptCount = CONTEXT_WORD_COUNT + 1;
    const ellipsis = words.length > keptCount ? ['…'] : [];
    const keptWords =
      segmentIndex < index
        ? [...ellipsis, ...words.slice(-keptCount)]
        : [...words.slice(0, keptCount), ...ellipsis];
    return [{original: keptWords.join(' '), change: null}];
  });
}
