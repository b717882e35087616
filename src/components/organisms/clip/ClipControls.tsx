import Gauge from 'lucide-react-native/icons/gauge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {PLAYBACK_RATES, type Playback} from '../../../audio/Playback';
import {findActiveLineIndex} from '../../../audio/scriptLines';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {Chip} from '../../atoms/Chip';
import {Row} from '../../atoms/Layout';
import {PlaybackTime} from '../../molecules/PlaybackTime';
import {PlaybackToggle} from '../../molecules/PlaybackToggle';
import {PlaybackWaveform} from '../../molecules/PlaybackWaveform';
import {SelectChip} from '../SelectChip';

type ClipControlsProps = {playback: Playback; track: Schemas['Track'] | null};

export function ClipControls({playback, track}: ClipControlsProps): ReactElement {
  const {t} = useTranslation(['media', 'audio']);
  const selectedRate = useStoreValue(playback, state => state.rate);

  function replayLine() {
    const lines = track?.lines ?? [];
    const line = lines[findActiveLineIndex(lines, playback.getState().positionMs)];
    playback.playRange(line?.startMs ?? 0);
  }

  return (
    <>
      <Row gap="md">
        <PlaybackToggle playback={playback} />
        <PlaybackWaveform playback={playback} waveform={track?.waveform} />
        <PlaybackTime playback={playback} />
      </Row>
      <Row wrap gap="sm" justify="center">
        <Chip icon={Undo2} label={t('player.replayLine')} onPress={replayLine} />
        <SelectChip<number>
          icon={Gauge}
          label={t('audio:player.speed')}
          options={PLAYBACK_RATES.map(rate => ({
            value: rate,
            label: t('audio:player.rate', {rate}),
          }))}
          value={selectedRate}
          onChange={playback.setRate}
        />
      </Row>
    </>
  );
}
