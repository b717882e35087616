import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Playback, PlaybackState} from '../../audio/Playback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {IconButton, type IconButtonProps} from '../atoms/IconButton';

const ICONS_BY_ACTION = {play: Play, pause: Pause, replay: RotateCcw};

function selectAction({isPlaying, hasEnded}: PlaybackState): keyof typeof ICONS_BY_ACTION {
  if (isPlaying) {
    return 'pause';
  }
  return hasEnded ? 'replay' : 'play';
}

type PlaybackToggleProps = Pick<IconButtonProps, 'variant' | 'size'> & {playback: Playback};

export function PlaybackToggle({
  playback,
  variant = 'primary',
  size,
}: PlaybackToggleProps): ReactElement {
  const {t} = useTranslation('audio');
  const action = useStoreValue(playback, selectAction);
  const isResolving = useStoreValue(playback, state => state.uri === null && !state.hasError);
  return (
    <IconButton
      icon={ICONS_BY_ACTION[action]}
      label={t(`player.${action}`)}
      variant={variant}
      size={size}
      isFilled={action !== 'replay'}
      isDisabled={isResolving}
      onPress={playback.togglePlayback}
    />
  );
}
