import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type {ReactElement, ReactNode} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Icon} from '../../atoms/Icon';

export const CLIP_ASPECT_RATIO = 16 / 9;

type ClipThumbnailProps = {uri: string | null; style?: StyleProp<ViewStyle>; children?: ReactNode};

/** A clip's picture over a placeholder, which stays visible if the picture cannot load. */
export function ClipThumbnail({uri, style, children}: ClipThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Clapperboard} size={28} tone="vocabulary" />
      {uri !== null && <Image aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({tones}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    aspectRatio: CLIP_ASPECT_RATIO,
    backgroundColor: tones.vocabulary.background,
  },
}));
