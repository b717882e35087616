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
  const [initialPage] = useState(pageIndex);

  useEffect(() => {
    const distance = Math.abs(pageIndex - visibleIndexRef.current);
    visibleIndexRef.current = pageIndex;
    if (distance === 1) {
      pagerRef.current?.setPage(pageIndex);
    } else if (distance > 1) {
      // An animation would scroll through pages that the caller has not mounted.
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  // The library also emits this event after `setPage`.
  const handlePageSelected = (position: number) => {
    if (position !== visibleIndexRef.current) {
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
      onPageSelected={event => handlePageSelected(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
