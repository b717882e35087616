import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useContext, useRef} from 'react';
import {FlatList, type FlatListProps, View} from 'react-native';

import {type RefreshHandler, useRefreshControl} from '../../hooks/useRefreshControl';
import {createStyles} from '../../theme/createStyles';
import {SkeletonList} from '../molecules/SkeletonList';
import {BottomClearanceContext} from './ScreenBody';

type Pagination = {hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown};

type ScreenListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> & {
  onRefresh?: RefreshHandler;
  /** An infinite query, whose next page loads near the end of the list. */
  pagination?: Pagination;
};

/** The virtualised list for a screen with `body="fixed"`. */
export function ScreenList<Item>({
  onRefresh,
  pagination,
  style,
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const styles = useStyles();
  const bottomClearance = useContext(BottomClearanceContext);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (pagination?.hasNextPage && !pagination.isFetchingNextPage) {
      pagination.fetchNextPage();
    }
  }

  return (
    <View style={[styles.container, style]}>
      <FlatList
        ref={listRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          pagination?.isFetchingNextPage ? <SkeletonList rowCount={1} /> : undefined
        }
        {...props}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottomClearance},
          contentContainerStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {flex: 1, marginHorizontal: -spacing.gutter},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter},
  header: {gap: spacing.md},
}));
