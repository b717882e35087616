import BookA from 'lucide-react-native/icons/book-a';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {selectSavedWord} from '../../../store/savedWordsSlice';
import type {WordCard} from '../../../utils/wordCards';
import {TextButton} from '../../atoms/TextButton';

type CardLinksProps = {card: WordCard; onChooseSense: () => void; onNavigate?: () => void};

/** Links a deck's card to its clip, and a saved word to its other senses. */
export function CardLinks({
  card: {id, clipId, entry},
  onChooseSense,
  onNavigate,
}: CardLinksProps): ReactElement {
  const {t} = useTranslation('words');
  const navigation = useAppNavigation();
  const savedWord = useAppSelector(state => selectSavedWord(state, id));
  return (
    <>
      {clipId !== null && (
        <TextButton
          icon={Clapperboard}
          label={t('card.clip')}
          onPress={() => {
            onNavigate?.();
            navigation.navigate('Clip', {itemId: clipId, lexiconKey: entry.key});
          }}
        />
      )}
      {savedWord && <TextButton icon={BookA} label={t('senses.choose')} onPress={onChooseSense} />}
    </>
  );
}
