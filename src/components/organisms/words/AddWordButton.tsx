import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDictionaryLookup} from '../../../api/dictionary';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  getSavedWordId,
  removeWord,
  saveWord,
  selectIsWordSaved,
} from '../../../store/savedWordsSlice';
import type {LexiconEntry} from '../../../utils/wordCards';
import {Button, type ButtonProps} from '../../atoms/Button';

interface AddWordButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Can be an inflected form. */
  word: string;
  sentence: string;
  /** Without it, the dictionary supplies the definition. */
  entry?: LexiconEntry;
}

export function AddWordButton({
  word,
  sentence,
  entry: knownEntry,
  variant,
}: AddWordButtonProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'savedWords'});
  const dispatch = useAppDispatch();
  const lookup = useDictionaryLookup(knownEntry ? '' : word);
  const entry = knownEntry ?? lookup.data?.mainEntry ?? null;
  // A word that is saved before its lookup ends is stored under its inflected form.
  const cardIds = [entry?.word ?? word, word].map(getSavedWordId);
  const cardId = useAppSelector(state => cardIds.find(id => selectIsWordSaved(state, id)));
  return cardId === undefined ? (
    <Button
      label={t('add')}
      icon={Plus}
      variant={variant}
      onPress={() => dispatch(saveWord({word, sentence, entry}))}
    />
  ) : (
    <Button
      label={t('added')}
      caption={t('removeHint')}
      icon={Check}
      variant="secondary"
      onPress={() => dispatch(removeWord({cardId}))}
    />
  );
}
