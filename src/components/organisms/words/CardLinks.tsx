import BookA from 'lucide-react-native/icons/book-a';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {SAVED_WORDS_DECK_ID} from '../../../store/savedWordsSlice';
import type {WordCard} from '../../../utils/wordCards';
import {TextButton} from '../../atoms/TextButton';

type CardLinksProps = {card: WordCard; onNavigate?: () => void};

/** Links a deck's card to its clip, and a saved word to its other senses. */
export function CardLinks({
  card: {clipId, deckId, entry},
  onNavigate,
}: CardLinksProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'card'});
  const navigation = useAppNavigation();
  return (
    <>
      {clipId !== null && (
        <TextButton
          icon={Clapperboard}
          label={t('clip')}
          onPress={() => {
            onNavigate?.();
            navigation.navigate('Clip', {itemId: clipId, lexiconKey: entry.key});
          }}
        />
      )}
      {deckId === SAVED_WORDS_DECK_ID && (
        <TextButton
          icon={BookA}
          label={t('dictionary')}
          onPress={() => {
            onNavigate?.();
            navigation.navigate('Dictionary', {word: entry.word});
          }}
        />
      )}
    </>
  );
}
