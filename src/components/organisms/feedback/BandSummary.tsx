import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatBand} from '../../../utils/formatScore';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';

const IELTS_MAXIMUM = 9;

type BandSummaryProps = {value: number; maximum: number; range: {low: number; high: number} | null};

export function BandSummary({value, maximum, range}: BandSummaryProps): ReactElement {
  const {t} = useTranslation('feedback');
  const isBand = maximum === IELTS_MAXIMUM;
  return (
    <Column accessible>
      <Text variant="caption" color="textSecondary">
        {t(isBand ? 'score.estimatedBand' : 'score.estimatedScore')}
      </Text>
      <Row gap="xs" align="baseline">
        <Text variant="score">{formatBand(value)}</Text>
        {!isBand && (
          <Text variant="labelSmall" color="textSecondary">
            {t('score.maximum', {maximum})}
          </Text>
        )}
      </Row>
      {range && range.low < range.high && (
        <Text variant="caption" color="textSecondary">
          {t('score.range', {low: formatBand(range.low), high: formatBand(range.high)})}
        </Text>
      )}
    </Column>
  );
}
