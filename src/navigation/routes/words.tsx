import {CardReviewScreen} from '../../screens/CardReview/CardReviewScreen';
import {DeckScreen} from '../../screens/Deck/DeckScreen';
import {DictionaryScreen} from '../../screens/Dictionary/DictionaryScreen';
import {ClozeActivityScreen} from '../../screens/WordActivities/ClozeActivityScreen';
import {MatchActivityScreen} from '../../screens/WordActivities/MatchActivityScreen';
import {WordTutorialScreen} from '../../screens/WordTutorial/WordTutorialScreen';
import {Stack} from '../Stack';

/** Without `itemId`, a session covers the due or weakest cards of every deck. */
type SessionParams = {itemId?: string} | undefined;

/** A deck's `itemId` can be `SAVED_WORDS_DECK_ID`. */
export type WordsParamList = {
  Deck: {itemId: string};
  CardReview: SessionParams;
  MatchActivity: SessionParams;
  ClozeActivity: SessionParams;
  WordTutorial: {itemId: string};
  Dictionary: undefined;
};

export const wordsScreens = (
  <>
    <Stack.Screen name="Deck" component={DeckScreen} />
    <Stack.Screen name="CardReview" component={CardReviewScreen} />
    <Stack.Screen name="MatchActivity" component={MatchActivityScreen} />
    <Stack.Screen name="ClozeActivity" component={ClozeActivityScreen} />
    <Stack.Screen name="WordTutorial" component={WordTutorialScreen} />
    <Stack.Screen name="Dictionary" component={DictionaryScreen} />
  </>
);
