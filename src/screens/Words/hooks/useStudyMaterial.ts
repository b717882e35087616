import {useState} from 'react';

import {useCatalogue} from '../../../api/content';
import type {Schemas} from '../../../api/types';
import type {StudiedCard} from '../../../hooks/useStudiedCards';
import type {Exam} from '../../../utils/exams';
import {filterItems} from '../../../utils/itemFilters';
import {sortItems} from '../../../utils/sortItems';
import type {MaterialFiltersProps, MaterialKind} from '../components/MaterialFilters';

interface StudyMaterial {
  items: Schemas['ItemSummary'][];
  filters: MaterialFiltersProps;
}

function sortStartedFirst(items: Schemas['ItemSummary'][], studiedCards: StudiedCard[]) {
  const startedIds = new Set(studiedCards.map(card => card.deckId));
  return sortItems(items).sort(
    (first, second) => Number(startedIds.has(second.id)) - Number(startedIds.has(first.id)),
  );
}

/** The decks or word tutorials that the filters select. `defaultExam` applies until one is chosen. */
export function useStudyMaterial(
  studiedCards: StudiedCard[],
  defaultExam: Exam | null,
): StudyMaterial {
  const catalogueItems = useCatalogue().data ?? [];
  const [kind, setKind] = useState<MaterialKind>('decks');
  const [exam = defaultExam, setExam] = useState<Exam | null>();
  const decks = filterItems(catalogueItems, {kinds: ['deck']});
  const items =
    kind === 'decks'
      ? decks.filter(deck => deck.exam === exam)
      : filterItems(catalogueItems, {kinds: ['tutorial'], section: 'vocabulary'});
  return {
    items: sortStartedFirst(items, studiedCards),
    filters: {decks, kind, exam, onKindChange: setKind, onExamChange: setExam},
  };
}
