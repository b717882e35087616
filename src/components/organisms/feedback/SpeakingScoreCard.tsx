import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {spacing} from '../../../theme/metrics';
import {formatBand} from '../../../utils/formatScore';
import {Divider} from '../../atoms/Divider';
import {HeroCard} from '../../atoms/HeroCard';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {BandSummary} from './BandSummary';
import {MeasureRings} from './MeasureRings';
import {ScoreChange} from './ScoreChange';

type SpeakingScoreCardProps = {
  feedback: Schemas['SpeakingFeedback'];
  previousScores?: Schemas['PreviousScores'] | null;
};

export function SpeakingScoreCard({
  feedback,
  previousScores,
}: SpeakingScoreCardProps): ReactElement {
  const {isNarrow} = useWindowClass();
  const {band} = feedback;
  return (
    <HeroCard padding="lg">
      <Row wrap align="flex-start" style={styles.scores}>
        {band && <BandSummary value={band.value} maximum={band.maximum} range={band} />}
        <MeasureRings
          scores={feedback}
          previousScores={previousScores}
          style={[styles.rings, !isNarrow && styles.besideBand]}
        />
      </Row>
      {band && <BandComparison band={band} previousValue={previousScores?.bandOrScore ?? null} />}
    </HeroCard>
  );
}

function BandComparison({
  band,
  previousValue,
}: {
  band: Schemas['BandEstimate'];
  previousValue: number | null;
}) {
  const {t} = useTranslation('feedback');
  if (band.toeflBand === null && previousValue === null) {
    return null;
  }
  return (
    <>
      <Divider />
      <Row wrap gap="sm" justify="space-between">
        {previousValue !== null && (
          <Row gap="sm">
            <Text variant="labelSmall">
              {t('score.previous', {score: formatBand(previousValue)})}
            </Text>
            <ScoreChange change={band.value - previousValue} formatMagnitude={formatBand} />
          </Row>
        )}
        {band.toeflBand !== null && (
          <Text variant="caption" color="textSecondary">
            {t('score.toeflBand', {band: formatBand(band.toeflBand)})}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  scores: {rowGap: spacing.md, columnGap: spacing.xs},
  rings: {flexGrow: 1},
  // Offsets the spare width of the last ring's column, so that the rings fit beside the band.
  besideBand: {marginRight: -10},
});
