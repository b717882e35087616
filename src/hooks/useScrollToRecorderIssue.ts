import {type RefObject, useEffect, useRef} from 'react';
import type {ScrollView} from 'react-native';

import type {Recorder} from '../audio/Recorder';
import {useStoreValue} from './useStoreValue';

/**
 * Returns the ref of a scroll view that ends with a `RecorderPanel`. It scrolls to its end when
 * `recorder` reports an issue, whose notice a small screen would otherwise hide below the task.
 */
export function useScrollToRecorderIssue(recorder: Recorder): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const issue = useStoreValue(recorder, state => state.issue);
  useEffect(() => {
    if (issue !== null) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }, [issue]);
  return scrollRef;
}
