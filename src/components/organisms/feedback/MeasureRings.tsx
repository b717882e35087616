import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {Schemas} from '../../../api/types';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ScoreRing} from '../../molecules/ScoreRing';

const MEASURES = ['pronunciation', 'accuracy', 'fluency'] as const;

type Measure = (typeof MEASURES)[number];

type MeasureRingsProps = {
  scores: Record<Measure, number>;
  previousScores?: Schemas['PreviousScores'] | null;
  style?: StyleProp<ViewStyle>;
};

/** A ring for each of the three speaking scores, which are out of 100. */
export function MeasureRings({scores, previousScores, style}: MeasureRingsProps): ReactElement {
  const {t} = useTranslation('feedback');
  const {isVeryNarrow} = useWindowClass();
  return (
    <Row gap="xs" align="flex-start" justify="space-around" style={style}>
      {MEASURES.map(measure => (
        <Column
          key={measure}
          align="center"
          style={measure !== 'accuracy' && !isVeryNarrow && styles.outerRing}
        >
          <ScoreRing
            size="small"
            value={scores[measure]}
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
  );
}

// Both outer columns are as wide as the longest label, which spaces the rings evenly.
const styles = StyleSheet.create({outerRing: {minWidth: 78}});
