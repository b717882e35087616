import type {ReactElement} from 'react';

import type {Recorder} from '../../audio/Recorder';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useTheme} from '../../theme/useTheme';
import {Waveform} from '../atoms/Waveform';

type LevelMeterProps = {recorder: Recorder; height?: number};

export function LevelMeter({recorder, height = 56}: LevelMeterProps): ReactElement {
  const {surface} = useTheme();
  const levels = useStoreValue(recorder, state => state.meter.levels);
  const isRecording = useStoreValue(recorder, state => state.status === 'recording');
  return (
    <Waveform
      levels={levels}
      height={height}
      activeFraction={isRecording ? 1 : 0}
      color={surface === 'hero' ? 'accentSoft' : 'accent'}
    />
  );
}
