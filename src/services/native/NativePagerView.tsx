import {type ComponentRef, type ReactElement, useEffect, useRef, useState} from 'react';
import PagerView from 'react-native-pager-view';

import type {PagerViewProps} from '../PagerView';

export function NativePagerView({
  pageIndex,
  onPageChange,
  isSwipeEnabled = true,
  style,
  children,
}: PagerViewProps): ReactElement {
  const pagerRef = useRef<ComponentRef<typeof PagerView>>(null);
  const visibleIndexRef = useRef(pageIndex);
  const isCommandRunningRef = useRef(false);
  const [initialPage] = useState(pageIndex);

  useEffect(() => {
    const distance = Math.abs(pageIndex - visibleIndexRef.current);
    if (distance === 0) {
      return;
    }
    visibleIndexRef.current = pageIndex;
    isCommandRunningRef.current = true;
    if (distance === 1) {
      pagerRef.current?.setPage(pageIndex);
    } else {
      // An animation would scroll through pages that the caller has not mounted.
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  // The library also emits this event after `setPage`, possibly once a later call has been made.
  const handlePageSelected = (position: number) => {
    if (position === visibleIndexRef.current) {
      isCommandRunningRef.current = false;
    } else if (!isCommandRunningRef.current) {
      visibleIndexRef.current = position;
      onPageChange(position);
    }
  };

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPage}
      scrollEnabled={isSwipeEnabled}
      keyboardDismissMode="on-drag"
      style={style}
      onPageScrollStateChanged={({nativeEvent}) => {
        if (nativeEvent.pageScrollState === 'dragging') {
          isCommandRunningRef.current = false;
        }
      }}
      onPageSelected={event => handlePageSelected(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
