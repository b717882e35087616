import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {Notice} from '../../../components/molecules/Notice';
import {formatEstimate} from '../../../utils/formatEstimate';
import {formatBand} from '../../../utils/formatScore';
import {joinDetails} from '../../../utils/joinDetails';
import {countDaysBetween} from '../trendGeometry';
import {TrendChart} from './TrendChart';

const DAYS_PER_WEEK = 7;

type EstimateCardProps = {trend: Schemas['SkillTrend']; onPractise: () => void};

export function EstimateCard({trend, onPractise}: EstimateCardProps): ReactElement {
  const {t} = useTranslation('progress');
  const {skill, score, hasEnoughEvidence} = trend.estimate;
  if (score === null) {
    return (
      <Card>
        <EmptyState
          illustration="progress"
          title={t('estimate.none')}
          message={t(skill === 'overall' ? 'estimate.missing.overall' : 'estimate.missing.skill')}
          action={{label: t('estimate.practise'), onPress: onPractise}}
        />
      </Card>
    );
  }
  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Column accessible>
          <Text variant="caption" color="textSecondary">
            {t(hasEnoughEvidence ? 'estimate.latest' : 'estimate.early')}
          </Text>
          <Row wrap gap="sm" align="baseline">
            <Text variant="title">{formatEstimate(trend.estimate)}</Text>
            <Text variant="labelSmall" weight="regular" color="textSecondary">
              {joinDetails(
                skill !== 'coverage' && t('estimate.maximum', {max: score.maximum}),
                score.band !== null && t('estimate.band', {band: formatBand(score.band)}),
              )}
            </Text>
          </Row>
        </Column>
        <ChangeBadge trend={trend} />
      </Row>
      <TrendChart trend={trend} scale={score} />
      {!hasEnoughEvidence && <Notice tone="neutral" message={t('estimate.littleEvidence')} />}
    </Card>
  );
}

function ChangeBadge({trend: {estimate, points}}: {trend: Schemas['SkillTrend']}) {
  const {t} = useTranslation('progress');
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last || first.value === last.value) {
    return null;
  }
  const isRise = last.value > first.value;
  const change = `${isRise ? '+' : '−'}${formatEstimate(estimate, Math.abs(last.value - first.value))}`;
  const dayCount = countDaysBetween(first, last);
  const label =
    dayCount < 2 * DAYS_PER_WEEK
      ? t('estimate.changeInDays', {change, count: dayCount})
      : t('estimate.changeInWeeks', {change, count: Math.round(dayCount / DAYS_PER_WEEK)});
  return (
    <Badge
      tone={isRise ? 'accent' : 'warning'}
      icon={isRise ? TrendingUp : TrendingDown}
      label={label}
    />
  );
}
