import {type Ref, useCallback, useEffect, useRef} from 'react';
import type {LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

/** Automatic scrolling stays off for this long after the learner drags the script. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

type LineScroll = {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScrollBeginDrag'> & {ref: Ref<ScrollView>};
  saveLineLayout: (index: number, layout: LayoutRectangle) => void;
};

/** Keeps the line at `activeIndex` centred in the `ScrollView` that receives `scrollProps`. */
export function useLineScroll(activeIndex: number): LineScroll {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const lineLayouts = useRef(new Map<number, LayoutRectangle>());
  const viewportHeight = useRef(0);
  const lastDragTime = useRef(0);

  const saveLineLayout = useCallback((index: number, layout: LayoutRectangle) => {
    lineLayouts.current.set(index, layout);
  }, []);

  const scrollToActiveLine = useCallback(() => {
    const layout = lineLayouts.current.get(activeIndex);
    if (layout && Date.now() - lastDragTime.current > MANUAL_SCROLL_TIMEOUT_MS) {
      const margin = Math.max((viewportHeight.current - layout.height) / 2, 0);
      scrollRef.current?.scrollTo({y: Math.max(layout.y - margin, 0), animated: !isMotionReduced});
    }
  }, [activeIndex, isMotionReduced]);

  useEffect(scrollToActiveLine, [scrollToActiveLine]);

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeight.current = event.nativeEvent.layout.height;
    // The lines report their layouts in the same frame, in no guaranteed order.
    requestAnimationFrame(scrollToActiveLine);
  }

  function handleDragStart() {
    lastDragTime.current = Date.now();
  }

  return {
    scrollProps: {ref: scrollRef, onLayout: handleLayout, onScrollBeginDrag: handleDragStart},
    saveLineLayout,
  };
}
