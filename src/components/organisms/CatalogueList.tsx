import CircleCheck from 'lucide-react-native/icons/circle-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBestScores} from '../../api/attemptHistory';
import {useSubscription} from '../../api/subscription';
import type {Schemas} from '../../api/types';
import {useNow} from '../../hooks/useNow';
import type {RefreshHandler} from '../../hooks/useRefreshControl';
import {selectDownload} from '../../store/downloadsSlice';
import {useAppSelector} from '../../store/hooks';
import {formatPrimaryScore} from '../../utils/formatResult';
import {isNewItem} from '../../utils/isNewItem';
import {filterItems, listTopics} from '../../utils/itemFilters';
import {type ItemGroup, listGroupHeadings} from '../../utils/itemGroups';
import {Icon} from '../atoms/Icon';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {EmptyState} from '../molecules/EmptyState';
import {ItemRow} from '../molecules/ItemRow';
import {SectionHeading} from '../molecules/SectionHeading';
import {ScreenList} from '../templates/ScreenList';
import {SelectChip} from './SelectChip';

interface CatalogueListProps {
  /** The sorted items that pass every filter except the topic, which this list owns. */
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
  const accessLevel = useSubscription().data?.accessLevel;
  const now = useNow();
  const [selectedTopic, setSelectedTopic] = useState<string>();
  const topics = listTopics(items);
  // Another filter may have removed the selected topic.
  const topic = topics.find(other => other === selectedTopic);
  const visibleItems = filterItems(items, {topic});
  const hasMixedExams = items.some(item => item.exam !== items[0]?.exam);
  const headings = listGroupHeadings(visibleItems, accessLevel);
  return (
    <ScreenList
      data={visibleItems}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <CatalogueRow
          item={item}
          heading={headings[index]}
          bestScore={bestScores?.get(item.id)}
          isExamVisible={hasMixedExams}
          isNew={isNewItem(item, now)}
        />
      )}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          {items.length > 0 && (
            <SectionHeading
              title={formatCount(visibleItems.length)}
              trailing={<TopicSelect topics={topics} value={topic} onChange={setSelectedTopic} />}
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

interface TopicSelectProps {
  topics: string[];
  value: string | undefined;
  onChange: (topic: string | undefined) => void;
}

function TopicSelect({topics, ...selectProps}: TopicSelectProps) {
  const {t} = useTranslation('tests', {keyPrefix: 'practice'});
  const options = [
    {value: undefined, label: t('allTopics')},
    ...topics.map(value => ({value, label: value})),
  ];
  return (
    <SelectChip {...selectProps} icon={SlidersHorizontal} label={t('topic')} options={options} />
  );
}

interface CatalogueRowProps {
  item: Schemas['ItemSummary'];
  /** Set on the first row of a group. */
  heading: ItemGroup | undefined;
  isExamVisible: boolean;
  isNew: boolean;
  bestScore: Schemas['BestScore'] | undefined;
}

const CatalogueRow = memo(function CatalogueRow({
  item,
  heading,
  isExamVisible,
  isNew,
  bestScore,
}: CatalogueRowProps) {
  const {t} = useTranslation(['tests', 'common']);
  const isDownloaded = useAppSelector(state => selectDownload(state, item.id) !== undefined);
  const newBadge = isNew && !item.isLocked ? t('common:item.new') : undefined;
  return (
    <Column gap="sm">
      {heading && (
        <Text role="heading" variant="labelSmall" color="textSecondary">
          {t(`practice.groups.${heading}`)}
        </Text>
      )}
      <ItemRow
        item={item}
        isExamVisible={isExamVisible}
        badge={bestScore ? formatPrimaryScore(bestScore, item.format) : newBadge}
        trailing={
          isDownloaded ? (
            <Icon icon={CircleCheck} tone="success" label={t('practice.downloaded')} />
          ) : undefined
        }
      />
    </Column>
  );
});
