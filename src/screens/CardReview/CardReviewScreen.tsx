import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/molecules/EmptyState';
import {SessionFallbackScreen} from '../../components/organisms/words/SessionFallbackScreen';
import {useCardSession} from '../../hooks/useCardSession';
import {useStudiedCards} from '../../hooks/useStudiedCards';
import type {RootScreenProps} from '../../navigation/types';
import {selectCardProgress} from '../../store/cardProgressSlice';
import {useAppSelector} from '../../store/hooks';
import {SAVED_WORDS_DECK_ID} from '../../store/savedWordsSlice';
import {ReviewSession} from './components/ReviewSession';
import {selectDeckCards, selectDueCards, selectPendingCards} from './sessionCards';

export function CardReviewScreen({navigation, route}: RootScreenProps<'CardReview'>): ReactElement {
  const itemId = route.params?.itemId;
  const {t} = useTranslation(['words', 'common']);
  const dueDeckIds = useStudiedCards()
    .filter(card => card.isDue)
    .map(card => card.deckId);
  const {query, session, startNextSession} = useCardSession(
    itemId ? [itemId] : dueDeckIds,
    itemId ? selectDeckCards : selectDueCards,
  );
  const progress = useAppSelector(selectCardProgress);
  const selectRemainingCards = itemId ? selectPendingCards : selectDueCards;
  const hasRemainingCards = selectRemainingCards(query.data ?? [], progress).length > 0;
  const deckTitle = itemId === SAVED_WORDS_DECK_ID ? t('savedWords.title') : query.decks[0]?.title;
  const title = itemId ? (deckTitle ?? '') : t('review.title');

  if (!session?.steps.length) {
    const empty = (
      <EmptyState
        illustration="success"
        title={t('tab.idleTitle')}
        message={t('tab.idleMessage')}
        action={{label: t('common:actions.done'), onPress: navigation.goBack}}
      />
    );
    return (
      <SessionFallbackScreen
        title={title}
        itemId={itemId}
        query={query}
        session={session}
        empty={empty}
      />
    );
  }
  return (
    <ReviewSession
      key={session.id}
      title={title}
      cards={session.steps}
      onContinue={hasRemainingCards ? startNextSession : undefined}
    />
  );
}
