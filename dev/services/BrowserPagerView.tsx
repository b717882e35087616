import {Children, type CSSProperties, type PointerEvent, type ReactElement, useRef} from 'react';
import {View} from 'react-native';

import type {PagerViewProps} from '../../src/services/PagerView';

const MIN_SWIPE_DISTANCE = 80;

// As on a phone, each page fills the pager, and a hidden page keeps its scroll position.
const PAGE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
};

export function BrowserPagerView({
  pageIndex,
  onPageChange,
  isSwipeEnabled = true,
  style,
  children,
}: PagerViewProps): ReactElement {
  const swipeStartXRef = useRef(0);

  const handlePointerUp = (event: PointerEvent) => {
    const distance = swipeStartXRef.current - event.clientX;
    const nextIndex = pageIndex + Math.sign(distance);
    const isSwipe = isSwipeEnabled && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
    if (isSwipe && nextIndex >= 0 && nextIndex < Children.count(children)) {
      onPageChange(nextIndex);
    }
  };

  return (
    <View style={style}>
      {Children.map(children, (page, index) => (
        <div
          style={{...PAGE_STYLE, visibility: index === pageIndex ? 'inherit' : 'hidden'}}
          onPointerDown={event => (swipeStartXRef.current = event.clientX)}
          onPointerUp={handlePointerUp}
        >
          {page}
        </div>
      ))}
    </View>
  );
}
