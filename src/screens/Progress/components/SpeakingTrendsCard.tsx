import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {formatPoints} from '../../../components/organisms/figure/chartGeometry';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {sizes} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {formatShortDate} from '../../../utils/formatDate';
import {formatEstimate} from '../../../utils/formatEstimate';
import {formatScoreChange} from '../../../utils/formatScore';
import type {Goal} from '../../../utils/profileOptions';
import {plotPoints} from '../trendGeometry';

const SPARKLINE = {width: 80, height: 36, inset: 4};
const NARROW_SPARKLINE = {...SPARKLINE, width: 52};
/** Keeps a change of a point or two from filling the whole height. */
const VALUE_MARGIN = 3;

type SpeakingTrendsCardProps = {goal: Goal; speaking: Schemas['SpeakingTrends']};

export function SpeakingTrendsCard({goal, speaking}: SpeakingTrendsCardProps): ReactElement | null {
  const {t} = useTranslation('progress');
  const openPractice = useOpenPractice(goal);
  if (speaking.measures.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('speaking.title')}
        action={{label: t('speaking.practise'), onPress: () => openPractice({section: 'speaking'})}}
      />
      <Card gap="lg">
        {speaking.measures.map(trend => (
          <MeasureRow key={trend.estimate.skill} trend={trend} />
        ))}
        {speaking.wordsPerMinute !== null && (
          <Text variant="caption" color="textSecondary">
            {t('speaking.pace', {count: speaking.wordsPerMinute})}
          </Text>
        )}
      </Card>
    </>
  );
}

function MeasureRow({trend: {estimate, points}}: {trend: Schemas['SkillTrend']}) {
  const {t} = useTranslation('progress');
  const [first, last] = [points.at(0), points.at(-1)];
  return (
    <Row accessible gap="sm">
      <Column flex={1}>
        <Text variant="label">{t(`skill.${estimate.skill}`)}</Text>
        {first && last && first !== last && (
          <Text variant="caption" color="textSecondary">
            {t(first.value === last.value ? 'speaking.unchanged' : 'speaking.change', {
              change: formatScoreChange(last.value - first.value),
              date: formatShortDate(first.localDate),
            })}
          </Text>
        )}
      </Column>
      {points.length > 1 && <Sparkline points={points} />}
      <Text variant="heading" align="right" style={styles.value}>
        {formatEstimate(estimate)}
      </Text>
    </Row>
  );
}

function Sparkline({points}: {points: Schemas['EstimatePoint'][]}) {
  const color = useTheme().tones.speaking.foreground;
  const {isNarrow} = useWindowClass();
  const {width, height, inset} = isNarrow ? NARROW_SPARKLINE : SPARKLINE;
  const values = points.map(({value}) => value);
  const positions = plotPoints(points, {
    left: inset,
    right: width - inset,
    top: inset,
    bottom: height - inset,
    minimum: Math.min(...values) - VALUE_MARGIN,
    maximum: Math.max(...values) + VALUE_MARGIN,
  });
  const end = positions.at(-1);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Polyline
        points={formatPoints(positions)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {end && <Circle cx={end.x} cy={end.y} r={3.5} fill={color} />}
    </Svg>
  );
}

const styles = StyleSheet.create({value: {minWidth: sizes.chip}});
