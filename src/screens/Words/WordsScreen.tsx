import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCardPull} from '../../api/cardProgress';
import {useCatalogue} from '../../api/content';
import type {Schemas} from '../../api/types';
import {IconButton} from '../../components/atoms/IconButton';
import {Skeleton} from '../../components/atoms/Skeleton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ItemRow} from '../../components/molecules/ItemRow';
import {QueryFallback} from '../../components/organisms/QueryView';
import {ScreenList} from '../../components/templates/ScreenList';
import {TabScreen} from '../../components/templates/TabScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {type StudiedCard, useStudiedCards} from '../../hooks/useStudiedCards';
import {useSuggestedDeck} from '../../hooks/useSuggestedDeck';
import {type Exam, filterItems, sortItems} from '../../utils/itemFilters';
import {DeckRow} from './components/DeckRow';
import {MaterialFilters, type MaterialKind} from './components/MaterialFilters';
import {ReviewHero} from './components/ReviewHero';
import {WordShortcuts} from './components/WordShortcuts';

const HERO_HEIGHT = 186;

function sortStartedFirst(items: Schemas['ItemSummary'][], studiedCards: StudiedCard[]) {
  const startedIds = new Set(studiedCards.map(card => card.deckId));
  return sortItems(items).sort(
    (first, second) => Number(startedIds.has(second.id)) - Number(startedIds.has(first.id)),
  );
}

export function WordsScreen(): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const cardPull = useCardPull();
  const studiedCards = useStudiedCards();
  const suggestedDeck = useSuggestedDeck(studiedCards);
  const [kind, setKind] = useState<MaterialKind>('decks');
  const [exam = suggestedDeck?.exam ?? null, setExam] = useState<Exam | null>();
  const decks = filterItems(catalogue.data ?? [], {kinds: ['deck']});
  const items =
    kind === 'decks'
      ? decks.filter(deck => deck.exam === exam)
      : filterItems(catalogue.data ?? [], {kinds: ['tutorial'], section: 'vocabulary'});
  const searchAction = {
    label: t('dictionary.search'),
    onPress: () => navigation.navigate('Dictionary'),
  };

  const header = (
    <>
      {catalogue.isPending && <Skeleton height={HERO_HEIGHT} radius="hero" />}
      {catalogue.data && <ReviewHero studiedCards={studiedCards} suggestedDeck={suggestedDeck} />}
      <WordShortcuts studiedCards={studiedCards} />
      {catalogue.data && (
        <MaterialFilters
          decks={decks}
          kind={kind}
          exam={exam}
          onKindChange={setKind}
          onExamChange={setExam}
        />
      )}
    </>
  );
  return (
    <TabScreen
      title={t('common:tabs.Words')}
      actions={<IconButton icon={Search} {...searchAction} />}
      body="fixed"
    >
      <ScreenList
        data={sortStartedFirst(items, studiedCards)}
        keyExtractor={item => item.id}
        renderItem={({item}) =>
          item.kind === 'deck' ? (
            <DeckRow deck={item} cards={studiedCards.filter(card => card.deckId === item.id)} />
          ) : (
            <ItemRow item={item} subtitle={item.description} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          catalogue.data ? (
            <EmptyState
              illustration="words"
              title={t('tab.emptyTitle')}
              message={t('tab.emptyMessage')}
              action={searchAction}
            />
          ) : (
            <QueryFallback query={catalogue} />
          )
        }
        onRefresh={() => Promise.all([catalogue.refetch(), cardPull.refetch()])}
      />
    </TabScreen>
  );
}
