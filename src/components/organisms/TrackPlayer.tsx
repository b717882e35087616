import type {ComponentProps, ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {type TrackReference, useTrackPlayback} from '../../hooks/useTrackPlayback';
import {TrackErrorNotice} from '../molecules/TrackErrorNotice';
import {AudioPlayer} from './AudioPlayer';

type TrackPlayerProps = TrackReference &
  Pick<ComponentProps<typeof AudioPlayer>, 'script'> & {track: Schemas['Track']};

/** The player of a content track, with seeking, speeds and its script. */
export function TrackPlayer({script, ...reference}: TrackPlayerProps): ReactElement {
  const {playback, hasFailed, retry} = useTrackPlayback(reference);
  return hasFailed ? (
    <TrackErrorNotice onRetry={retry} />
  ) : (
    <AudioPlayer playback={playback} track={reference.track} script={script} />
  );
}
