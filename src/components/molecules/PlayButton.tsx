import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLatestCallback} from '../../hooks/useLatestCallback';
import {usePlayback, type UsePlaybackOptions} from '../../hooks/usePlayback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useToast} from '../../hooks/useToast';
import {Button, type ButtonProps} from '../atoms/Button';
import {IconButton} from '../atoms/IconButton';
import {PlaybackView} from './PlaybackView';

type PlayButtonProps = Pick<ButtonProps, 'variant' | 'size'> &
  Pick<UsePlaybackOptions, 'uri' | 'error' | 'retry' | 'autoPlay' | 'onEnd'> & {
    /** The accessible name. */
    label: string;
    /** Visible text. Without it the button is a round icon. */
    text?: string;
    range?: {startMs: number; endMs: number};
  };

/** Plays a short recording, or a range of one, from its start on each press. */
export function PlayButton({
  label,
  text,
  range,
  variant = 'secondary',
  size = 'small',
  autoPlay = false,
  ...source
}: PlayButtonProps): ReactElement {
  const {t} = useTranslation('audio');
  const showToast = useToast();
  const playback = usePlayback(source);
  const isPlaying = useStoreValue(playback, state => state.isPlaying);
  const hasError = useStoreValue(playback, state => state.hasError);

  const startPlayback = useLatestCallback(() =>
    playback.playRange(range?.startMs ?? 0, range?.endMs),
  );
  const shouldStart = autoPlay && Boolean(source.uri);

  useEffect(() => {
    if (shouldStart) {
      startPlayback();
    }
  }, [shouldStart, startPlayback]);

  useEffect(() => {
    if (hasError) {
      showToast(t('player.failed'), 'error');
    }
  }, [hasError, showToast, t]);

  const accessibleName = isPlaying ? t('player.stop') : label;
  const buttonProps = {
    icon: isPlaying ? Square : Play,
    variant: isPlaying ? 'soft' : variant,
    isDisabled: !source.uri && !source.error,
    onPress: isPlaying ? playback.pause : startPlayback,
  };
  return (
    <>
      {text === undefined ? (
        <IconButton {...buttonProps} label={accessibleName} />
      ) : (
        <Button {...buttonProps} label={text} aria-label={accessibleName} size={size} />
      )}
      <PlaybackView playback={playback} isLazy />
    </>
  );
}
