import {useWindowDimensions} from 'react-native';

import {clamp} from '../utils/clamp';

/** The window width at which a screen's title just fits beside its actions, unscaled. */
const BASE_WIDTH = 320;
const MAX_TITLE_SCALE = 1.3;

/** Returns the `maxFontSizeMultiplier` that keeps a screen's title from breaking inside a word. */
export function useMaxTitleScale(): number {
  const {width} = useWindowDimensions();
  return clamp(width / BASE_WIDTH, 1, MAX_TITLE_SCALE);
}
