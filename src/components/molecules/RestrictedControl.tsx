import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Playback} from '../../audio/Playback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {createStyles} from '../../theme/createStyles';
import {Icon} from '../atoms/Icon';
import {PlaybackToggle} from './PlaybackToggle';

/** Offers Play before the track starts or after an interruption, and never Pause or replay. */
export function RestrictedControl({playback}: {playback: Playback}): ReactElement {
  const styles = useStyles();
  const isPlaying = useStoreValue(playback, state => state.isPlaying);
  const hasEnded = useStoreValue(playback, state => state.hasEnded);
  if (!isPlaying && !hasEnded) {
    return <PlaybackToggle playback={playback} />;
  }
  return (
    <View style={styles.indicator}>
      <Icon icon={hasEnded ? Check : Volume2} color="accentText" />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes}) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
}));
