import {Fragment, type ReactElement} from 'react';
import {Circle, Polyline} from 'react-native-svg';

import {ChartAxes, getPlotScale} from './ChartAxes';
import {formatChartValue, formatPoints, type Point} from './chartGeometry';
import type {FigureProps} from './figureProps';
import {FigureText} from './FigureText';
import {useSeriesStyles} from './useSeriesStyles';

const LINE_WIDTH = 2.5;
const POINT_RADIUS = 3.5;
const VALUE_OFFSET = 13;

export function LineChart({figure, width}: FigureProps): ReactElement {
  const getSeriesStyle = useSeriesStyles();
  const scale = getPlotScale({figure, width});
  // The labels of several lines would overlap where the lines cross.
  const hasValueLabels = figure.series.length === 1;
  return (
    <ChartAxes figure={figure} width={width} scale={scale}>
      {figure.series.map((series, seriesIndex) => {
        const {color, dashPattern} = getSeriesStyle(seriesIndex);
        const points = series.values.map((value, index) => ({
          x: scale.getX(index),
          y: scale.getY(value),
          value,
        }));
        return (
          <Fragment key={seriesIndex}>
            <Polyline
              points={formatPoints(points)}
              fill="none"
              stroke={color}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={dashPattern}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {points.map(({x, y, value}, index) => (
              <Fragment key={x}>
                <Circle cx={x} cy={y} r={POINT_RADIUS} fill={color} />
                {hasValueLabels && (
                  <FigureText x={x} y={y + getLabelOffset(points, index, scale.getY(0))}>
                    {formatChartValue(value)}
                  </FigureText>
                )}
              </Fragment>
            ))}
          </Fragment>
        );
      })}
    </ChartAxes>
  );
}

/** The line would cross a label above a local minimum, so that label goes below if it fits. */
function getLabelOffset(points: Point[], index: number, axisY: number): number {
  const nearbyPoints = points.slice(Math.max(index - 1, 0), index + 2);
  const lowestY = Math.max(...nearbyPoints.map(point => point.y));
  const isBelow = points[index]?.y === lowestY && lowestY + 2 * VALUE_OFFSET < axisY;
  return isBelow ? VALUE_OFFSET : -VALUE_OFFSET;
}
