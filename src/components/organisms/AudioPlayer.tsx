import Captions from 'lucide-react-native/icons/captions';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Playback} from '../../audio/Playback';
import type {ScriptLine} from '../../audio/scriptLines';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useWindowClass} from '../../hooks/useWindowClass';
import {Button} from '../atoms/Button';
import {HeroCard} from '../atoms/HeroCard';
import {IconButton} from '../atoms/IconButton';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {PlaybackRates} from '../molecules/PlaybackRates';
import {PlaybackTime} from '../molecules/PlaybackTime';
import {PlaybackToggle} from '../molecules/PlaybackToggle';
import {PlaybackView} from '../molecules/PlaybackView';
import {PlaybackWaveform} from '../molecules/PlaybackWaveform';
import {RestrictedControl} from '../molecules/RestrictedControl';
import {RestrictedStatus} from '../molecules/RestrictedStatus';
import {ScriptView} from './ScriptView';

const SCRIPT_WINDOW_FRACTION = 0.19;

type AudioPlayerProps = {
  playback: Playback;
  track: {lines?: readonly ScriptLine[]; waveform?: readonly number[]};
  /** The script's initial state. `fill` is expanded and takes the parent's remaining height. */
  script?: 'collapsed' | 'expanded' | 'fill' | 'none';
  /** Mock mode: the track plays once at 1×, with no pause, seek or script. */
  isRestricted?: boolean;
  /** In mock mode, playback starts by itself at this time, in epoch milliseconds. */
  startDeadline?: number | null;
};

export function AudioPlayer({
  playback,
  track,
  script = 'collapsed',
  isRestricted = false,
  startDeadline = null,
}: AudioPlayerProps): ReactElement {
  const {t} = useTranslation('audio');
  const {height} = useWindowDimensions();
  const hasError = useStoreValue(playback, state => state.hasError);
  const [isScriptVisible, setIsScriptVisible] = useState(
    script === 'expanded' || script === 'fill',
  );
  const {lines = [], waveform} = track;
  const hasScript = !isRestricted && script !== 'none' && lines.length > 0;
  return (
    <Column gap="md" flex={script === 'fill' ? 1 : undefined}>
      <HeroCard gap="xs" style={styles.card}>
        <Row gap="md">
          {isRestricted ? (
            <RestrictedControl playback={playback} />
          ) : (
            <PlaybackToggle playback={playback} />
          )}
          <PlaybackWaveform playback={playback} waveform={waveform} isSeekable={!isRestricted} />
          <PlaybackTime playback={playback} />
        </Row>
        {hasError && (
          <Text role="alert" variant="caption" color="error">
            {t('player.failed')}
          </Text>
        )}
        {isRestricted ? (
          <RestrictedStatus playback={playback} startDeadline={startDeadline} />
        ) : (
          <Row gap="xs" wrap>
            <PlaybackRates playback={playback} />
            {hasScript && (
              <ScriptToggle isExpanded={isScriptVisible} onChange={setIsScriptVisible} />
            )}
          </Row>
        )}
        <PlaybackView playback={playback} />
      </HeroCard>
      {hasScript && isScriptVisible && (
        <ScriptView
          playback={playback}
          lines={lines}
          style={script !== 'fill' && {maxHeight: height * SCRIPT_WINDOW_FRACTION}}
        />
      )}
    </Column>
  );
}

type ScriptToggleProps = {isExpanded: boolean; onChange: (isExpanded: boolean) => void};

function ScriptToggle({isExpanded, onChange}: ScriptToggleProps) {
  const {t} = useTranslation('audio');
  const {isNarrow} = useWindowClass();
  const props = {
    label: t('player.script'),
    icon: Captions,
    variant: isExpanded ? 'soft' : 'secondary',
    'aria-expanded': isExpanded,
    onPress: () => onChange(!isExpanded),
  } as const;
  return isNarrow ? <IconButton {...props} /> : <Button {...props} size="small" />;
}

const styles = StyleSheet.create({card: {padding: 14}});
