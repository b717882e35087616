import {type RefObject, useRef} from 'react';
import type {ScrollView} from 'react-native';

interface ParagraphScroll {
  scrollRef: RefObject<ScrollView | null>;
  saveParagraphOffset: (paragraphIndex: number, offset: number) => void;
  scrollToParagraph: (paragraphIndex: number) => void;
}

export function useParagraphScroll(): ParagraphScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef<number[]>([]);
  return {
    scrollRef,
    saveParagraphOffset(paragraphIndex, offset) {
      offsetsRef.current[paragraphIndex] = offset;
    },
    scrollToParagraph(paragraphIndex) {
      scrollRef.current?.scrollTo({y: offsetsRef.current[paragraphIndex], animated: false});
    },
  };
}
