import type {ReactElement} from 'react';

import {Text} from '../../atoms/Text';
import type {SpokenWord} from './spokenWords';

/** The word's IPA, with its weakest phoneme in bold. */
export function WordIpa({
  word: {ipa, phonemes, weakestPhoneme},
}: {
  word: SpokenWord;
}): ReactElement | null {
  if (ipa === null) {
    return null;
  }
  const symbols = phonemes.map((phoneme, index) =>
    index === weakestPhoneme?.index ? (
      <Text key={index} font="system" weight="bold" color="error">
        {phoneme.ipa}
      </Text>
    ) : (
      phoneme.ipa
    ),
  );
  return (
    <Text font="system" color="textSecondary">
      /{symbols.length > 0 ? symbols : ipa}/
    </Text>
  );
}
