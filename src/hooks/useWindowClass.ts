import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 350;
const VERY_NARROW_WIDTH = 300;
const SHORT_HEIGHT = 700;

type WindowClass = {isNarrow: boolean; isVeryNarrow: boolean; isShort: boolean};

/** Classifies the window relative to the text size, so large text counts as a smaller phone. */
export function useWindowClass(): WindowClass {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isVeryNarrow: width / fontScale < VERY_NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
