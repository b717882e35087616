import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Polyline} from 'react-native-svg';

import type {Schemas} from '../../../api/types';
import {formatPoints} from '../../../components/organisms/figure/chartGeometry';
import {FigureText} from '../../../components/organisms/figure/FigureText';
import {useTheme} from '../../../theme/useTheme';
import {formatShortDate} from '../../../utils/formatDate';
import {formatEstimate} from '../../../utils/formatEstimate';
import {getPlotY, getScoreTicks, type PlotArea, plotPoints} from '../trendGeometry';

const HEIGHT = 176;
const INITIAL_WIDTH = 254;
const MARGINS = {left: 42, right: 8, top: 20, bottom: 28};
const MARKER_RADIUS = 4.5;
const MIN_DATE_LABEL_DISTANCE = 80;

type TrendChartProps = {trend: Schemas['SkillTrend']; scale: Schemas['ScaledScore']};
type LayerProps = {points: Schemas['EstimatePoint'][]; area: PlotArea};

export function TrendChart({trend: {estimate, points}, scale}: TrendChartProps): ReactElement {
  const {t} = useTranslation('progress');
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const {target} = estimate;
  const ticks = getScoreTicks([...points.map(({value}) => value), target ?? scale.value], scale);
  const area = {
    ...MARGINS,
    right: width - MARGINS.right,
    bottom: HEIGHT - MARGINS.bottom,
    minimum: Math.min(...ticks),
    maximum: Math.max(...ticks),
  };
  const descriptions = points.map(({localDate, value}) =>
    t('estimate.chartPoint', {
      score: formatEstimate(estimate, value),
      date: formatShortDate(localDate),
    }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('estimate.chart', {
        skill: t(`skill.${estimate.skill}`),
        points: descriptions.join(', '),
      })}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {ticks.map(tick => (
          <GridLine key={tick} area={area} value={tick} label={formatEstimate(estimate, tick)} />
        ))}
        {target !== null && (
          <TargetLine
            area={area}
            value={target}
            label={t('estimate.target', {score: formatEstimate(estimate, target)})}
          />
        )}
        <Series points={points} area={area} />
        <DateLabels points={points} area={area} />
      </Svg>
    </View>
  );
}

type LevelLineProps = {area: PlotArea; value: number; label: string};

function GridLine({area, value, label}: LevelLineProps) {
  const {colors} = useTheme();
  const y = getPlotY(area, value);
  return (
    <G>
      <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.border} />
      <FigureText x={0} y={y} anchor="start" color="textSecondary">
        {label}
      </FigureText>
    </G>
  );
}

function TargetLine({area, value, label}: LevelLineProps) {
  const {colors, spacing} = useTheme();
  const y = getPlotY(area, value);
  return (
    <G>
      <Line
        x1={area.left}
        x2={area.right}
        y1={y}
        y2={y}
        stroke={colors.success}
        strokeDasharray="4 4"
      />
      <FigureText x={area.right} y={y - spacing.md} anchor="end" color="success">
        {label}
      </FigureText>
    </G>
  );
}

function Series({points, area}: LayerProps) {
  const {colors, brandColors, scheme} = useTheme();
  const positions = plotPoints(points, area);
  const corners = [area.right, area.left].map(x => ({x, y: area.bottom}));
  const stroke = {stroke: colors.text, strokeWidth: 2.5, strokeLinejoin: 'round'} as const;
  return (
    <G>
      {positions.length > 1 && (
        <Polygon
          points={formatPoints([...positions, ...corners])}
          fill={brandColors.brightLime}
          fillOpacity={scheme === 'dark' ? 0.16 : 0.35}
        />
      )}
      <Polyline points={formatPoints(positions)} fill="none" {...stroke} />
      {positions.map(({x, y}) => (
        <Circle key={x} cx={x} cy={y} r={MARKER_RADIUS} fill={colors.surface} {...stroke} />
      ))}
    </G>
  );
}

/** Labels the first and the last date, and one between them if it has room. */
function DateLabels({points, area}: LayerProps) {
  const xs = plotPoints(points, area).map(({x}) => x);
  const middleX = xs.find(x => Math.min(x - area.left, area.right - x) >= MIN_DATE_LABEL_DISTANCE);
  const anchorsByX = new Map([
    [xs.at(0), 'start'],
    [xs.at(-1), 'end'],
    [middleX, 'middle'],
  ] as const);
  return points.map(({localDate}, index) => {
    const x = xs[index] ?? 0;
    const anchor = anchorsByX.get(x);
    return (
      anchor && (
        <FigureText key={localDate} x={x} y={HEIGHT - 8} anchor={anchor} color="textSecondary">
          {formatShortDate(localDate)}
        </FigureText>
      )
    );
  });
}
