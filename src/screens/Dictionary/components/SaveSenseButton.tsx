import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/atoms/IconButton';
import {findExampleSentence} from '../../../components/organisms/words/senses';
import {useSavedWord} from '../../../components/organisms/words/useSavedWord';
import type {LexiconEntry} from '../../../utils/wordCards';

type SaveSenseButtonProps = {word: string; entry: LexiconEntry};

/** Saves `word` with this one sense, in place of any other. */
export function SaveSenseButton({word, entry}: SaveSenseButtonProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'senses'});
  const sentence = findExampleSentence(entry.examples);
  const {status, saveSense, removeCard} = useSavedWord({word, sentence, entry});
  const isSaved = status === 'saved';
  return (
    <IconButton
      icon={Bookmark}
      variant={isSaved ? 'soft' : 'secondary'}
      isFilled={isSaved}
      label={t(isSaved ? 'remove' : 'save', {definition: entry.definition})}
      onPress={isSaved ? removeCard : saveSense}
    />
  );
}
