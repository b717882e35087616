import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDictionaryLookup} from '../../../api/dictionary';
import type {LexiconEntry} from '../../../utils/wordCards';
import {Button, type ButtonProps} from '../../atoms/Button';
import {useSavedWord} from './useSavedWord';

interface AddWordButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Can be an inflected form. */
  word: string;
  sentence: string;
  /** Without it, the dictionary supplies the definition, and any saved sense counts as saved. */
  entry?: LexiconEntry;
}

export function AddWordButton({
  word,
  sentence,
  entry: knownEntry,
  variant,
}: AddWordButtonProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'savedWords'});
  const lookup = useDictionaryLookup(knownEntry ? '' : word);
  const entry = knownEntry ?? lookup.data?.mainEntry ?? null;
  const {status, saveSense, removeCard} = useSavedWord({word, sentence, entry});

  if (status === 'unsaved') {
    return <Button label={t('add')} icon={Plus} variant={variant} onPress={saveSense} />;
  }
  if (status === 'otherSense' && knownEntry) {
    return (
      <Button
        label={t('replace')}
        caption={t('replaceHint')}
        variant={variant}
        onPress={saveSense}
      />
    );
  }
  return (
    <Button
      label={t('added')}
      caption={t('removeHint')}
      icon={Check}
      variant="secondary"
      onPress={removeCard}
    />
  );
}
