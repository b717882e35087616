import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {BoxChart} from '../../../components/organisms/words/BoxChart';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {StudiedCard} from '../../../hooks/useStudiedCards';
import {useAppSelector} from '../../../store/hooks';
import {SAVED_WORDS_DECK_ID, selectSavedWords} from '../../../store/savedWordsSlice';

interface ReviewHeroProps {
  studiedCards: StudiedCard[];
  suggestedDeck: {id: string; title: string} | undefined;
}

/** Offers the due cards, then new saved words, then the new cards of a deck. */
export function ReviewHero({studiedCards, suggestedDeck}: ReviewHeroProps): ReactElement {
  const {t} = useTranslation('words');
  const navigation = useAppNavigation();
  const hasNewSavedWords = useAppSelector(state =>
    selectSavedWords(state).some(({cardId}) => !state.cardProgress[cardId]?.box),
  );
  const nextDeck = hasNewSavedWords
    ? {id: SAVED_WORDS_DECK_ID, title: t('savedWords.title')}
    : suggestedDeck;
  const dueCount = studiedCards.filter(card => card.isDue).length;
  const idleStatus = studiedCards.length > 0 ? 'idle' : 'first';
  const status = dueCount > 0 ? 'due' : idleStatus;
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text role="heading" variant="heading">
          {t(`tab.${status}Title`, {count: dueCount})}
        </Text>
        <Text color="textSecondary">{t(`tab.${status}Message`)}</Text>
      </Column>
      {studiedCards.length > 0 && <BoxChart cards={studiedCards} />}
      {dueCount > 0 && (
        <Button
          label={t('deck.review', {count: dueCount})}
          onPress={() => navigation.navigate('CardReview')}
        />
      )}
      {dueCount === 0 && nextDeck && (
        <Button
          label={t('deck.learn')}
          caption={nextDeck.title}
          onPress={() => navigation.navigate('CardReview', {itemId: nextDeck.id})}
        />
      )}
    </HeroCard>
  );
}
