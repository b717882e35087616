import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Recorder, RecorderState} from '../../audio/Recorder';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useWindowClass} from '../../hooks/useWindowClass';
import {formatDuration} from '../../utils/formatDuration';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';
import {LevelMeter} from '../molecules/LevelMeter';
import {RecorderNotice} from '../molecules/RecorderNotice';
import {RecorderRing} from '../molecules/RecorderRing';

function selectHintKey({status, prepSeconds, issue}: RecorderState) {
  if (status === 'idle') {
    return prepSeconds > 0 && issue === null ? 'idleWithPreparation' : 'idle';
  }
  return status === 'preparing' ? 'preparing' : 'recording';
}

/** The timer, input level and notices of a recorder. `RecorderButton` is its control. */
export function RecorderPanel({recorder}: {recorder: Recorder}): ReactElement {
  const {t} = useTranslation('audio');
  const {isShort} = useWindowClass();
  const hintKey = useStoreValue(recorder, selectHintKey);
  const prepSeconds = useStoreValue(recorder, state => state.prepSeconds);
  const Layout = isShort ? Row : Column;
  return (
    <Column gap="md" style={styles.panel}>
      <RecorderNotice recorder={recorder} />
      <Layout gap={isShort ? 'lg' : 'xl'} align="center" justify="center" style={styles.panel}>
        <RecorderRing recorder={recorder} isCompact={isShort} />
        <Column gap="sm" style={styles.meter}>
          <LevelMeter recorder={recorder} height={isShort ? 40 : 56} />
          <Text variant="caption" color="textSecondary" align="center">
            {t(`recorder.hint.${hintKey}`, {duration: formatDuration(prepSeconds)})}
          </Text>
        </Column>
      </Layout>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1},
  meter: {flexShrink: 1, width: 284},
});
