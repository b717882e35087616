import {createContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {ScrollView, View} from 'react-native';

import {useRefreshControl, type RefreshHandler} from '../../hooks/useRefreshControl';
import {createStyles} from '../../theme/createStyles';

/** Bottom padding that keeps the end of a list clear of the tab bar or the home indicator. */
export const BottomClearanceContext = createContext(0);

export type ScreenBodyProps = {
  /**
   * `scroll` and `fixed` add side gutters and a gap between children; `fixed` does not scroll, and
   * holds a `ScreenList`. `bare` adds nothing, for a pager or a video.
   */
  body?: 'scroll' | 'fixed' | 'bare';
  /** Adds pull to refresh to a `scroll` body. */
  onRefresh?: RefreshHandler;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

export function ScreenBody({
  body = 'scroll',
  onRefresh,
  scrollRef,
  bottomClearance,
  children,
}: ScreenBodyProps & {bottomClearance: number}): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  if (body === 'scroll') {
    return (
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        style={styles.container}
        contentContainerStyle={[styles.content, {paddingBottom: bottomClearance}]}
      >
        {children}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.container, body === 'fixed' && styles.content]}>
      <BottomClearanceContext value={bottomClearance}>{children}</BottomClearanceContext>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
}));
