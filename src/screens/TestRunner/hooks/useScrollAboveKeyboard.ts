import {type RefObject, useEffect, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';

/**
 * Returns the ref of a scroll view that scrolls to its end when the keyboard opens. iOS scrolls a
 * focused single-line field above the keyboard, but not a multiline one.
 */
export function useScrollAboveKeyboard(isEnabled: boolean): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
  return scrollRef;
}
