import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextButton} from '../../../components/atoms/TextButton';
import {Notice} from '../../../components/molecules/Notice';
import {TrackErrorNotice} from '../../../components/molecules/TrackErrorNotice';
import {AudioPlayer} from '../../../components/organisms/AudioPlayer';
import {TrackPlayer} from '../../../components/organisms/TrackPlayer';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {useAppDispatch} from '../../../store/hooks';
import {finishTrack, saveTrackPosition} from '../../../store/runnerSlice';
import {hasTrackEnded, type PageTrack} from '../navigationRules';
import {useRunner} from '../RunnerContext';

/** A reopened mock replays at most this much of its recording. */
const POSITION_SAVE_INTERVAL_MS = 3000;

export function RunnerPlayer({pageTrack}: {pageTrack: PageTrack}): ReactElement {
  const {t} = useTranslation('tests');
  const runner = useRunner();
  const {attemptId, item, session} = runner;
  // A player that ends stays on the screen, so that the options do not move under a finger.
  const [hadEndedAtMount] = useState(hasTrackEnded(runner, pageTrack.id));
  if (session.mode === 'practice') {
    return <TrackPlayer track={pageTrack.track} media={item.media} source={{attemptId}} />;
  }
  return hadEndedAtMount ? (
    <Notice tone="neutral" message={t('track.ended')} />
  ) : (
    <MockPlayer pageTrack={pageTrack} />
  );
}

/** Plays a recording once, after its reading time, and continues it if the mock is reopened. */
function MockPlayer({pageTrack: {id: trackId, track, previewSeconds}}: {pageTrack: PageTrack}) {
  const {t} = useTranslation('tests');
  const {attemptId, item, session} = useRunner();
  const dispatch = useAppDispatch();
  const savedPositionMs = session.trackPositionsMs[trackId] ?? 0;
  const [startDeadline] = useState(
    () => Date.now() + (savedPositionMs > 0 ? 0 : previewSeconds * 1000),
  );
  const endTrack = () => dispatch(finishTrack({attemptId, trackId}));
  const {playback, hasFailed, retry} = useTrackPlayback({
    track,
    media: item.media,
    source: {attemptId},
    initialPositionMs: savedPositionMs,
    onEnd: endTrack,
  });
  const positionMs = useStoreValue(
    playback,
    state => Math.floor(state.positionMs / POSITION_SAVE_INTERVAL_MS) * POSITION_SAVE_INTERVAL_MS,
  );

  useEffect(() => {
    dispatch(saveTrackPosition({attemptId, trackId, positionMs}));
  }, [attemptId, dispatch, positionMs, trackId]);

  if (hasFailed) {
    return session.endedTrackIds.includes(trackId) ? null : (
      <>
        <TrackErrorNotice onRetry={retry} />
        <TextButton icon={ArrowRight} label={t('track.skip')} onPress={endTrack} />
      </>
    );
  }
  return (
    <AudioPlayer playback={playback} track={track} isRestricted startDeadline={startDeadline} />
  );
}
