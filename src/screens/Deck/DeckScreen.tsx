import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Badge} from '../../components/atoms/Badge';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {IconButton} from '../../components/atoms/IconButton';
import {Column, Row} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {QueryView} from '../../components/organisms/QueryView';
import {ActivityShortcuts} from '../../components/organisms/words/ActivityShortcuts';
import {BoxChart} from '../../components/organisms/words/BoxChart';
import {CardRow} from '../../components/organisms/words/CardRow';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeckCards} from '../../hooks/useDeckCards';
import {type StudiedCard, useStudiedCards} from '../../hooks/useStudiedCards';
import type {RootScreenProps} from '../../navigation/types';
import {SAVED_WORDS_DECK_ID} from '../../store/savedWordsSlice';

const SKELETON = (
  <>
    <SkeletonCard lineCount={6} />
    <SkeletonList />
  </>
);

/** A published deck, or the saved words. */
export function DeckScreen({navigation, route}: RootScreenProps<'Deck'>): ReactElement {
  const {itemId} = route.params;
  const {t} = useTranslation('words');
  const query = useDeckCards([itemId]);
  const [deck] = query.decks;
  const studiedCards = useStudiedCards().filter(card => card.deckId === itemId);
  const dueCardIds = new Set(studiedCards.filter(card => card.isDue).map(card => card.cardId));
  const status = {
    itemId,
    studiedCards,
    dueCount: dueCardIds.size,
    cardCount: query.data?.length ?? 0,
  };
  const searchAction = {
    label: t('dictionary.search'),
    onPress: () => navigation.navigate('Dictionary'),
  };
  return (
    <StackScreen
      title={query.data?.length === 0 ? t('savedWords.title') : undefined}
      actions={
        itemId === SAVED_WORDS_DECK_ID ? (
          <IconButton icon={Search} {...searchAction} />
        ) : (
          deck && <DownloadButton itemId={itemId} />
        )
      }
      footer={status.cardCount > 0 && <StudyButton {...status} />}
      body="fixed"
    >
      <QueryView
        query={query}
        itemId={itemId}
        skeleton={SKELETON}
        isEmpty={cards => cards.length === 0}
        empty={
          <EmptyState
            illustration="words"
            title={t('savedWords.emptyTitle')}
            message={t('savedWords.emptyMessage')}
            action={searchAction}
          />
        }
      >
        {cards => (
          <ScreenList
            data={cards}
            keyExtractor={card => card.id}
            renderItem={({item}) => <CardRow card={item} isDue={dueCardIds.has(item.id)} />}
            ListHeaderComponent={<DeckOverview {...status} deck={deck} />}
            onRefresh={deck && query.refetch}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

interface DeckStatus {
  itemId: string;
  studiedCards: StudiedCard[];
  dueCount: number;
  cardCount: number;
}

function DeckOverview({
  deck,
  itemId,
  studiedCards,
  dueCount,
  cardCount,
}: DeckStatus & {deck?: Schemas['ItemDetail']}) {
  const {t} = useTranslation(['words', 'common']);
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {deck?.title ?? t('savedWords.title')}
        </Text>
        <Text color="textSecondary">{deck?.description ?? t('savedWords.description')}</Text>
      </Column>
      <Card gap="md">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label">
            {t('deck.studiedCount', {count: studiedCards.length, total: cardCount})}
          </Text>
          {dueCount > 0 && <Badge label={t('deck.dueCount', {count: dueCount})} />}
        </Row>
        {studiedCards.length > 0 ? (
          <BoxChart cards={studiedCards} />
        ) : (
          <Text color="textSecondary">{t('tab.firstMessage')}</Text>
        )}
      </Card>
      <ActivityShortcuts itemId={itemId} />
      <SectionHeading title={t('common:wordCount', {count: cardCount})} />
    </>
  );
}

function StudyButton({itemId, studiedCards, dueCount, cardCount}: DeckStatus) {
  const {t} = useTranslation('words', {keyPrefix: 'deck'});
  const navigation = useAppNavigation();
  const idleLabel = t(studiedCards.length < cardCount ? 'learn' : 'reviewEarly');
  return (
    <Button
      label={dueCount > 0 ? t('review', {count: dueCount}) : idleLabel}
      onPress={() => navigation.navigate('CardReview', {itemId})}
    />
  );
}
