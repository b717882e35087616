import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ItemRow} from '../../../components/molecules/ItemRow';
import {BoxBar} from '../../../components/organisms/words/BoxChart';
import type {StudiedCard} from '../../../hooks/useStudiedCards';
import {joinDetails} from '../../../utils/joinDetails';

export function DeckRow({
  deck,
  cards,
}: {
  deck: Schemas['ItemSummary'];
  cards: StudiedCard[];
}): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  if (cards.length === 0) {
    return (
      <ItemRow
        item={deck}
        subtitle={joinDetails(t('common:wordCount', {count: deck.wordCount}), deck.topic)}
      />
    );
  }
  const dueCount = cards.filter(card => card.isDue).length;
  return (
    <ItemRow
      item={deck}
      subtitle={t('deck.studiedCount', {count: cards.length, total: deck.wordCount})}
      badge={dueCount > 0 ? t('deck.dueCount', {count: dueCount}) : undefined}
      footer={<BoxBar cards={cards} totalCount={deck.wordCount} />}
    />
  );
}
