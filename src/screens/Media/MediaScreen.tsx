import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCatalogue} from '../../api/content';
import type {Schemas} from '../../api/types';
import {IconButton} from '../../components/atoms/IconButton';
import {Row} from '../../components/atoms/Layout';
import {Skeleton} from '../../components/atoms/Skeleton';
import {ChipRow} from '../../components/molecules/ChipRow';
import {EmptyState} from '../../components/molecules/EmptyState';
import {SearchField} from '../../components/molecules/SearchField';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {ClipCard} from '../../components/organisms/clip/ClipCard';
import {QueryView} from '../../components/organisms/QueryView';
import {ScreenList} from '../../components/templates/ScreenList';
import {TabScreen} from '../../components/templates/TabScreen';
import {useOpenItem} from '../../hooks/useOpenItem';
import type {RefreshHandler} from '../../hooks/useRefreshControl';
import {filterItems} from '../../utils/itemFilters';

type Genre = Schemas['ItemSummary']['genre'];

const GENRES: Genre[] = [null, 'cartoon', 'drama', 'comedy', 'documentary'];

export function MediaScreen(): ReactElement {
  const {t} = useTranslation(['common', 'media']);
  const catalogue = useCatalogue();
  const [genre, setGenre] = useState<Genre>(null);
  const [query, setQuery] = useState<string>();
  const isSearching = query !== undefined;

  function clearFilters() {
    setGenre(null);
    setQuery(undefined);
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? X : Search}
      label={t(isSearching ? 'media:closeSearch' : 'actions.search')}
      onPress={() => setQuery(isSearching ? undefined : '')}
    />
  );
  return (
    <TabScreen title={t('tabs.Media')} actions={searchButton} body="fixed">
      {isSearching && (
        <SearchField autoFocus label={t('media:search')} value={query} onChangeText={setQuery} />
      )}
      <ChipRow
        label={t('media:genre')}
        options={GENRES.map(value => ({value, label: t(value ? `genre.${value}` : 'all')}))}
        value={genre}
        onChange={setGenre}
      />
      <QueryView query={catalogue} skeleton={<GridSkeleton />}>
        {items => (
          <ClipGrid
            clips={filterItems(items, {kinds: ['clip'], query}).filter(
              clip => genre === null || clip.genre === genre,
            )}
            isSearching={isSearching}
            onClearFilters={genre !== null || isSearching ? clearFilters : undefined}
            onRefresh={catalogue.refetch}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}

type ClipGridProps = {
  /** Newest first. The first one that the learner can open and that has a picture is featured. */
  clips: Schemas['ItemSummary'][];
  isSearching: boolean;
  /** Absent when no filter is set. */
  onClearFilters?: () => void;
  onRefresh: RefreshHandler;
};

function ClipGrid({clips, isSearching, onClearFilters, onRefresh}: ClipGridProps) {
  const {t} = useTranslation('media');
  const openItem = useOpenItem();
  const featuredClip = isSearching
    ? undefined
    : clips.find(clip => !clip.isLocked && clip.thumbnailUrl !== null);
  const emptyKey = onClearFilters ? 'noMatch' : 'empty';
  return (
    <ScreenList
      data={clips.filter(clip => clip !== featuredClip)}
      numColumns={2}
      columnWrapperStyle={styles.row}
      keyExtractor={clip => clip.id}
      renderItem={({item}) => <ClipCard item={item} onPress={openItem} />}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      ListEmptyComponent={
        featuredClip ? undefined : (
          <EmptyState
            illustration={onClearFilters ? 'search' : 'media'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={{label: t(`${emptyKey}.action`), onPress: onClearFilters ?? onRefresh}}
          />
        )
      }
      ListHeaderComponent={
        featuredClip && (
          <>
            <ClipCard isFeatured item={featuredClip} onPress={openItem} />
            {clips.length > 1 && <SectionHeading title={t('heading')} />}
          </>
        )
      }
    />
  );
}

function GridSkeleton() {
  return (
    <>
      <Skeleton height={270} radius="hero" />
      {[0, 1].map(rowIndex => (
        <Row key={rowIndex} style={styles.row}>
          <Skeleton width="48%" height={120} />
          <Skeleton width="48%" height={120} />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({row: {justifyContent: 'space-between'}});
