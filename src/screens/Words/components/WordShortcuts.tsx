import BookA from 'lucide-react-native/icons/book-a';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../../../components/atoms/Layout';
import {ActivityShortcuts} from '../../../components/organisms/words/ActivityShortcuts';
import {ShortcutRow} from '../../../components/organisms/words/ShortcutRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {StudiedCard} from '../../../hooks/useStudiedCards';
import {useAppSelector} from '../../../store/hooks';
import {SAVED_WORDS_DECK_ID, selectSavedWords} from '../../../store/savedWordsSlice';

export function WordShortcuts({studiedCards}: {studiedCards: StudiedCard[]}): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const navigation = useAppNavigation();
  const wordCount = useAppSelector(selectSavedWords).length;
  const dueCount = studiedCards.filter(
    card => card.isDue && card.deckId === SAVED_WORDS_DECK_ID,
  ).length;
  return (
    <Column gap="sm">
      <ShortcutRow
        shortcuts={[
          {
            title: t('savedWords.title'),
            subtitle:
              dueCount > 0
                ? t('deck.dueCount', {count: dueCount})
                : t('common:wordCount', {count: wordCount}),
            icon: Bookmark,
            tone: 'vocabulary',
            onPress: () => navigation.navigate('Deck', {itemId: SAVED_WORDS_DECK_ID}),
          },
          {
            title: t('dictionary.title'),
            subtitle: t('dictionary.description'),
            icon: BookA,
            tone: 'info',
            onPress: () => navigation.navigate('Dictionary'),
          },
        ]}
      />
      <ActivityShortcuts />
    </Column>
  );
}
