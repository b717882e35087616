import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCardPull} from '../../api/cardProgress';
import {useCatalogue} from '../../api/content';
import {IconButton} from '../../components/atoms/IconButton';
import {Skeleton} from '../../components/atoms/Skeleton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ItemRow} from '../../components/molecules/ItemRow';
import {QueryFallback} from '../../components/organisms/QueryView';
import {ScreenList} from '../../components/templates/ScreenList';
import {TabScreen} from '../../components/templates/TabScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStudiedCards} from '../../hooks/useStudiedCards';
import {useSuggestedDeck} from '../../hooks/useSuggestedDeck';
import {DeckRow} from './components/DeckRow';
import {MaterialFilters} from './components/MaterialFilters';
import {ReviewHero} from './components/ReviewHero';
import {WordShortcuts} from './components/WordShortcuts';
import {useStudyMaterial} from './hooks/useStudyMaterial';

const HERO_HEIGHT = 186;

export function WordsScreen(): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const cardPull = useCardPull();
  const studiedCards = useStudiedCards();
  const suggestedDeck = useSuggestedDeck(studiedCards);
  const {items, filters} = useStudyMaterial(studiedCards, suggestedDeck?.exam ?? null);
  const searchAction = {
    label: t('dictionary.search'),
    onPress: () => navigation.navigate('Dictionary'),
  };

  const header = (
    <>
      {catalogue.isPending && <Skeleton height={HERO_HEIGHT} radius="hero" />}
      {catalogue.data && <ReviewHero studiedCards={studiedCards} suggestedDeck={suggestedDeck} />}
      <WordShortcuts studiedCards={studiedCards} />
      {catalogue.data && <MaterialFilters {...filters} />}
    </>
  );
  return (
    <TabScreen
      title={t('common:tabs.Words')}
      actions={<IconButton icon={Search} {...searchAction} />}
      body="fixed"
    >
      <ScreenList
        data={items}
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
