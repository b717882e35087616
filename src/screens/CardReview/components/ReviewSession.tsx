import Undo2 from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {SessionSummary} from '../../../components/organisms/words/SessionSummary';
import {StepScreen} from '../../../components/organisms/words/StepScreen';
import {
  type CardProgress,
  reviewCard,
  selectCardProgress,
  undoReview,
} from '../../../store/cardProgressSlice';
import {FIRST_BOX, getIntervalDays, getNextBox, type Rating} from '../../../store/cardSchedule';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {WordCard} from '../../../utils/wordCards';
import {Flashcard} from './Flashcard';

type Review = {card: WordCard; rating: Rating; previous: CardProgress | undefined};

type ReviewSessionProps = {title: string; cards: WordCard[]; onContinue?: () => void};

export function ReviewSession({title, cards, onContinue}: ReviewSessionProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'review'});
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectCardProgress);
  const [reviews, setReviews] = useState<Review[]>([]);
  const missedCards = reviews.filter(({rating}) => rating === 'again').map(review => review.card);
  // Each Again repeats its card at the end of the session.
  const queue = [...cards, ...missedCards];
  const card = queue[reviews.length];
  const lastReview = reviews.at(-1);

  const undoButton = lastReview && (
    <IconButton
      icon={Undo2}
      label={t('undo')}
      onPress={() => {
        dispatch(undoReview({cardId: lastReview.card.id, previous: lastReview.previous}));
        setReviews(reviews.slice(0, -1));
      }}
    />
  );
  if (card === undefined) {
    return (
      <SessionSummary
        title={title}
        cards={cards}
        missedCards={missedCards}
        actions={undoButton}
        onContinue={onContinue}
      />
    );
  }

  const box = progress[card.id]?.box ?? null;
  const rateCard = (rating: Rating) => {
    dispatch(reviewCard({cardId: card.id, deckId: card.deckId, rating}));
    setReviews([...reviews, {card, rating, previous: progress[card.id]}]);
  };
  return (
    <StepScreen
      title={title}
      stepIndex={reviews.length}
      stepCount={queue.length}
      actions={undoButton}
      footer={<RatingButtons box={box ?? FIRST_BOX} onRate={rateCard} />}
      body="fixed"
    >
      <Flashcard key={reviews.length} card={card} box={box} onRate={rateCard} />
    </StepScreen>
  );
}

function RatingButtons({box, onRate}: {box: number; onRate: (rating: Rating) => void}) {
  const {t} = useTranslation('words', {keyPrefix: 'review'});
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('again')}
        caption={t('againCaption')}
        onPress={() => onRate('again')}
      />
      <Button
        label={t('known')}
        caption={t('knownCaption', {count: getIntervalDays(getNextBox(box, 'known'))})}
        onPress={() => onRate('known')}
      />
    </ButtonRow>
  );
}
