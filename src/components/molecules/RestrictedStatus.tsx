import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Playback} from '../../audio/Playback';
import {useCountdown} from '../../hooks/useCountdown';
import {useStoreValue} from '../../hooks/useStoreValue';
import {formatTimer} from '../../utils/formatDuration';
import {Text} from '../atoms/Text';

type RestrictedStatusProps = {playback: Playback; startDeadline: number | null};

/** Counts down to `startDeadline` and starts the track, then says that it plays only once. */
export function RestrictedStatus({playback, startDeadline}: RestrictedStatusProps): ReactElement {
  const {t} = useTranslation('audio');
  const hasStarted = useStoreValue(playback, state => state.hasStarted);
  const hasEnded = useStoreValue(playback, state => state.hasEnded);
  const hasSource = useStoreValue(playback, state => state.uri !== null);
  const remainingSeconds = useCountdown(
    hasSource && !hasStarted ? startDeadline : null,
    playback.play,
  );
  return (
    <Text variant="caption" color="textSecondary">
      {remainingSeconds > 0
        ? t('player.startsIn', {time: formatTimer(remainingSeconds)})
        : t(hasEnded ? 'player.finished' : 'player.playsOnce')}
    </Text>
  );
}
