import {Fragment, type ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';

import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ChartAxes, getPlotScale} from './ChartAxes';
import {formatChartValue} from './chartGeometry';
import type {FigureProps} from './figureProps';
import {FIGURE_CHARACTER_WIDTH, FigureText} from './FigureText';
import {useSeriesStyles} from './useSeriesStyles';

const GROUP_WIDTH_RATIO = 0.8;
const MAX_COLUMN_WIDTH = 36;
const BAR_HEIGHT = 18;
const BAR_GAP = 2;
const CORNER_RADIUS = 3;
const VALUE_OFFSET = 9;

/** Draws columns if their labels fit in `width`, and horizontal bars otherwise. */
export function BarChart({figure, width}: FigureProps): ReactElement {
  const getSeriesStyle = useSeriesStyles();
  const scale = getPlotScale({figure, width});
  const {categoryWidth, getX, getY} = scale;
  const columnWidth = Math.min(
    (categoryWidth * GROUP_WIDTH_RATIO) / figure.series.length,
    MAX_COLUMN_WIDTH,
  );
  const categoryWords = figure.categories.flatMap(category => category.split(' '));
  if (
    measureLongest(getValueLabels(figure)) > columnWidth ||
    measureLongest(categoryWords) > categoryWidth
  ) {
    return <HorizontalBars figure={figure} width={width} />;
  }
  return (
    <ChartAxes figure={figure} width={width} scale={scale}>
      {figure.series.map((series, seriesIndex) =>
        series.values.map((value, categoryIndex) => {
          const x = getX(categoryIndex) + (seriesIndex - figure.series.length / 2) * columnWidth;
          const top = Math.min(getY(value), getY(0));
          return (
            <Fragment key={`${seriesIndex}.${categoryIndex}`}>
              <Rect
                x={x + BAR_GAP / 2}
                y={top}
                width={columnWidth - BAR_GAP}
                height={Math.abs(getY(value) - getY(0))}
                rx={CORNER_RADIUS}
                fill={getSeriesStyle(seriesIndex).color}
              />
              <FigureText x={x + columnWidth / 2} y={top - VALUE_OFFSET}>
                {formatChartValue(value)}
              </FigureText>
            </Fragment>
          );
        }),
      )}
    </ChartAxes>
  );
}

function HorizontalBars({figure, width}: FigureProps) {
  const getSeriesStyle = useSeriesStyles();
  const maxMagnitude = Math.max(...figure.series.flatMap(series => series.values.map(Math.abs)));
  const maxLength = width - measureLongest(getValueLabels(figure)) - 2 * VALUE_OFFSET;
  return (
    <Column gap="sm">
      {figure.categories.map((category, categoryIndex) => (
        <Column key={categoryIndex} gap="xxs">
          <Text variant="badge" color="textSecondary">
            {category}
          </Text>
          <Svg width={width} height={figure.series.length * BAR_HEIGHT}>
            {figure.series.map((series, seriesIndex) => {
              const value = series.values[categoryIndex] ?? 0;
              const length = (Math.abs(value) / (maxMagnitude || 1)) * maxLength;
              const y = seriesIndex * BAR_HEIGHT;
              return (
                <Fragment key={seriesIndex}>
                  <Rect
                    y={y + BAR_GAP / 2}
                    width={length}
                    height={BAR_HEIGHT - BAR_GAP}
                    rx={CORNER_RADIUS}
                    fill={getSeriesStyle(seriesIndex).color}
                  />
                  <FigureText x={length + VALUE_OFFSET} y={y + BAR_HEIGHT / 2} anchor="start">
                    {formatChartValue(value)}
                  </FigureText>
                </Fragment>
              );
            })}
          </Svg>
        </Column>
      ))}
    </Column>
  );
}

function getValueLabels(figure: FigureProps['figure']): string[] {
  return figure.series.flatMap(series => series.values.map(formatChartValue));
}

function measureLongest(labels: string[]): number {
  return FIGURE_CHARACTER_WIDTH * Math.max(0, ...labels.map(label => label.length));
}
