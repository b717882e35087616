import fc from 'fast-check';

import {createGloss} from '../../../../test/factories/questions';
import {createGlossSplitter, findQuotedSentenceIds, splitSentences} from './passageText';

function listGlossedRuns(forms: string[], text: string) {
  const splitGlosses = createGlossSplitter([createGloss({forms})]);
  return splitGlosses(text).flatMap(run => (run.entry ? run.text : []));
}

describe('splitSentences', () => {
  test('splits after a closing quotation mark', () => {
    expect(splitSentences('He said “Stop.” Did she? No!')).toEqual([
      'He said “Stop.” ',
      'Did she? ',
      'No!',
    ]);
  });

  test.each(['Dr. Haddad agreed.', 'It rose by 2.5 metres.', 'J. M. Turner painted it.'])(
    'keeps "%s" whole',
    sentence => {
      expect(splitSentences(sentence)).toEqual([sentence]);
    },
  );

  test('loses no character', () => {
    const paragraphs = fc.string({unit: fc.constantFrom('a', 'B', '.', '?', ' ', '”', '\n', '1')});

    fc.assert(
      fc.property(paragraphs, paragraph => splitSentences(paragraph).join('') === paragraph),
    );
  });
});

describe('createGlossSplitter', () => {
  test('matches an inflected form in any case', () => {
    expect(listGlossedRuns(['advocate', 'advocates'], 'Advocates agree.')).toEqual(['Advocates']);
  });

  test('does not match inside a longer word', () => {
    expect(listGlossedRuns(['art'], 'The artist departed.')).toEqual([]);
  });

  test('prefers a phrase to its first word', () => {
    expect(listGlossedRuns(['rule', 'rule out'], 'We rule out luck.')).toEqual(['rule out']);
  });

  test('treats a form as text, not as a pattern', () => {
    expect(listGlossedRuns(['a.m'], 'His arm hurt.')).toEqual([]);
  });
});

describe('findQuotedSentenceIds', () => {
  const paragraphs = ['Ice melts.', 'Snow fell. Ponds froze. Men cut blocks.'];

  test('returns every sentence that the quotation overlaps', () => {
    expect(findQuotedSentenceIds(paragraphs, 'froze. Men')).toEqual(['1.1', '1.2']);
  });

  test('returns nothing for text that is not in the passage', () => {
    expect(findQuotedSentenceIds(paragraphs, 'sawdust')).toEqual([]);
  });
});
