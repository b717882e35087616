import CircleCheck from 'lucide-react-native/icons/circle-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBestScores} from '../../api/attemptHistory';
import type {Schemas} from '../../api/types';
import type {RefreshHandler} from '../../hooks/useRefreshControl';
import {selectDownload} from '../../store/downloadsSlice';
import {useAppSelector} from '../../store/hooks';
import {formatPrimaryScore} from '../../utils/formatResult';
import {filterItems, listTopics} from '../../utils/itemFilters';
import {Icon} from '../atoms/Icon';
import {EmptyState} from '../molecules/EmptyState';
import {ItemRow} from '../molecules/ItemRow';
import {SectionHeading} from '../molecules/SectionHeading';
import {ScreenList} from '../templates/ScreenList';
import {SelectChip} from './SelectChip';

interface CatalogueListProps {
  /** The items that pass every filter except the topic, which this list owns. */
  items: Schemas['ItemSummary'][];
  formatCount: (count: number) => string;
  header?: ReactNode;
  onClearFilters: () => void;
  onRefresh: RefreshHandler;
}

/** Tests or library items under their count and a topic filter. */
export function CatalogueList({
  items,
  formatCount,
  header,
  onClearFilters,
  onRefresh,
}: CatalogueListProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'practice'});
  const bestScores = useBestScores().data;
  const [selectedTopic, setSelectedTopic] = useState<string>();
  const topics = listTopics(items);
  // Another filter may have removed the selected topic.
  const topic = topics.find(other => other === selectedTopic);
  const visibleItems = filterItems(items, {topic});
  const topicOptions = [
    {value: undefined, label: t('allTopics')},
    ...topics.map(value => ({value, label: value})),
  ];
  return (
    <ScreenList
      data={visibleItems}
      keyExtractor={item => item.id}
      renderItem={({item}) => <CatalogueRow item={item} bestScore={bestScores?.get(item.id)} />}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && (
            <SectionHeading
              title={formatCount(visibleItems.length)}
              trailing={
                <SelectChip<string | undefined>
                  icon={SlidersHorizontal}
                  label={t('topic')}
                  options={topicOptions}
                  value={topic}
                  onChange={setSelectedTopic}
                />
              }
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{label: t('empty.action'), onPress: onClearFilters}}
        />
      }
    />
  );
}

interface CatalogueRowProps {
  item: Schemas['ItemSummary'];
  bestScore: Schemas['BestScore'] | undefined;
}

const CatalogueRow = memo(function CatalogueRow({item, bestScore}: CatalogueRowProps) {
  const {t} = useTranslation('tests');
  const isDownloaded = useAppSelector(state => selectDownload(state, item.id) !== undefined);
  return (
    <ItemRow
      item={item}
      badge={bestScore && formatPrimaryScore(bestScore, item.format)}
      trailing={
        isDownloaded ? (
          <Icon icon={CircleCheck} tone="success" label={t('practice.downloaded')} />
        ) : undefined
      }
    />
  );
});
