import {ClipScreen} from '../../screens/Clip/ClipScreen';
import {Stack} from '../Stack';

export type MediaParamList = {
  /** With `lexiconKey`, the clip starts at the line that has that word. */
  Clip: {itemId: string; lexiconKey?: string};
};

export const mediaScreens = <Stack.Screen name="Clip" component={ClipScreen} />;
