import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {spacing} from '../../../theme/metrics';
import {formatBand} from '../../../utils/formatScore';
import {Divider} from '../../atoms/Divider';
import {HeroCard} from '../../atoms/HeroCard';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ScoreRing} from '../../molecules/ScoreRing';
import {BandSummary} from './BandSummary';
import {ScoreChange} from './ScoreChange';

const MEASURES = ['pronunciation', 'accuracy', 'fluency'] as const;

type SpeakingScoreCardProps = {
  feedback: Schemas['SpeakingFeedback'];
  previousScores?: Schemas['PreviousScores'] | null;
};

export function SpeakingScoreCard({
  feedback,
  previousScores,
}: SpeakingScoreCardProps): ReactElement {
  const {t} = useTranslation('feedback');
  const {band} = feedback;
  return (
    <HeroCard padding="lg">
      <Row wrap align="flex-start" style={styles.scores}>
        {band && <BandSummary value={band.value} maximum={band.maximum} range={band} />}
        <Row gap="xs" align="flex-start" justify="space-around" style={styles.rings}>
          {MEASURES.map(measure => (
            <Column key={measure} align="center" style={measure !== 'accuracy' && styles.outerRing}>
              <ScoreRing
                size="small"
                value={feedback[measure]}
                max={100}
                label={t(`measure.${measure}`)}
              />
              {previousScores?.[measure] != null && (
                <Text variant="badge" color="accentText">
                  {t('score.previousShort', {score: previousScores[measure]})}
                </Text>
              )}
            </Column>
          ))}
        </Row>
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
            <ScoreChange change={band.value - previousValue} />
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
  rings: {flexGrow: 1, marginRight: -10},
  // Both outer columns are as wide as the longest label, which spaces the rings evenly.
  outerRing: {minWidth: 78},
});
