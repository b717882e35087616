import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PLAYBACK_RATES, type Playback} from '../../audio/Playback';
import {useStoreValue} from '../../hooks/useStoreValue';
import {Chip} from '../atoms/Chip';
import {Row} from '../atoms/Layout';

export function PlaybackRates({playback}: {playback: Playback}): ReactElement {
  const {t} = useTranslation('audio');
  const selectedRate = useStoreValue(playback, state => state.rate);
  return (
    <Row role="radiogroup" aria-label={t('player.speed')} gap="xs" style={styles.row}>
      {PLAYBACK_RATES.map(rate => (
        <Chip
          key={rate}
          role="radio"
          isFlexible
          label={t('player.rate', {rate})}
          isSelected={rate === selectedRate}
          onPress={() => playback.setRate(rate)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
});
