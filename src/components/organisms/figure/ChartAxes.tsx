import {Fragment, type ReactElement, type ReactNode} from 'react';
import Svg, {Line} from 'react-native-svg';

import {useTheme} from '../../../theme/useTheme';
import {formatChartValue, getAxisTicks} from './chartGeometry';
import {wrapLabel} from './drawingGeometry';
import type {FigureProps} from './figureProps';
import {FIGURE_CHARACTER_WIDTH, FigureText} from './FigureText';

const PLOT_TOP = 20;
const PLOT_HEIGHT = 160;
const LABEL_GAP = 8;
const LABEL_LINE_HEIGHT = 15;

interface PlotScale {
  ticks: number[];
  left: number;
  categoryWidth: number;
  /** Returns the horizontal centre of a category. */
  getX: (categoryIndex: number) => number;
  getY: (value: number) => number;
}

export function getPlotScale({figure, width}: FigureProps): PlotScale {
  const ticks = getAxisTicks(figure.series.flatMap(series => series.values));
  const [minimum, maximum] = [Math.min(...ticks), Math.max(...ticks)];
  const tickLength = Math.max(...ticks.map(tick => formatChartValue(tick).length));
  const left = (tickLength + 1) * FIGURE_CHARACTER_WIDTH + LABEL_GAP;
  const categoryWidth = (width - left) / figure.categories.length;
  return {
    ticks,
    left,
    categoryWidth,
    getX: categoryIndex => left + (categoryIndex + 0.5) * categoryWidth,
    getY: value => PLOT_TOP + (PLOT_HEIGHT * (maximum - value)) / (maximum - minimum),
  };
}

/** The grid, value axis and category labels behind a column or line chart. */
export function ChartAxes({
  figure,
  width,
  scale,
  children,
}: FigureProps & {scale: PlotScale; children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const {ticks, left, categoryWidth, getX, getY} = scale;
  const labels = figure.categories.map(label =>
    wrapLabel(label, categoryWidth / FIGURE_CHARACTER_WIDTH),
  );
  const labelsTop = PLOT_TOP + PLOT_HEIGHT + LABEL_GAP;
  const labelsHeight = LABEL_LINE_HEIGHT * Math.max(1, ...labels.map(lines => lines.length));
  return (
    <Svg width={width} height={labelsTop + labelsHeight}>
      {ticks.map(tick => (
        <Fragment key={tick}>
          <Line
            x1={left}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.textSecondary : colors.border}
          />
          <FigureText x={left - LABEL_GAP} y={getY(tick)} anchor="end" color="textSecondary">
            {formatChartValue(tick)}
          </FigureText>
        </Fragment>
      ))}
      {labels.map((lines, categoryIndex) =>
        lines.map((line, lineIndex) => (
          <FigureText
            key={`${categoryIndex}.${lineIndex}`}
            x={getX(categoryIndex)}
            y={labelsTop + (lineIndex + 0.5) * LABEL_LINE_HEIGHT}
            color="textSecondary"
          >
            {line}
          </FigureText>
        )),
      )}
      {children}
    </Svg>
  );
}
