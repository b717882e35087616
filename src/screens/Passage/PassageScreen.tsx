import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import type {Schemas} from '../../api/types';
import {ItemHeading} from '../../components/molecules/ItemHeading';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {PassageView} from '../../components/organisms/passage/PassageView';
import {QueryView} from '../../components/organisms/QueryView';
import {countWords} from '../../components/organisms/question/responses';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {formatDuration} from '../../utils/formatDuration';
import {joinDetails} from '../../utils/joinDetails';
import {toggleValue} from '../../utils/toggleValue';

export function PassageScreen({route}: RootScreenProps<'Passage'>): ReactElement {
  const {itemId} = route.params;
  const query = useItem(itemId);
  return (
    <StackScreen actions={query.data && <DownloadButton itemId={itemId} />}>
      <QueryView query={query} itemId={itemId} skeleton={<SkeletonCard lineCount={14} />}>
        {item => item.passage && <PassageContent item={item} passage={item.passage} />}
      </QueryView>
    </StackScreen>
  );
}

function PassageContent({
  item,
  passage,
}: {
  item: Schemas['ItemDetail'];
  passage: Schemas['Passage'];
}) {
  const {t} = useTranslation();
  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const details = joinDetails(
    item.topic,
    t('wordCount', {count: countWords(passage.paragraphs.join(' '))}),
    item.durationSeconds > 0 && formatDuration(item.durationSeconds),
  );
  return (
    <>
      <ItemHeading item={item} details={details} />
      <PassageView
        passage={passage.title === item.title ? {...passage, title: ''} : passage}
        lexicon={item.lexicon}
        highlightedSentenceIds={highlightedIds}
        onSentencePress={sentenceId => setHighlightedIds(toggleValue(highlightedIds, sentenceId))}
      />
    </>
  );
}
