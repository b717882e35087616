import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../../theme/useTheme';
import {sumValues} from '../../../utils/sumValues';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {formatChartValue, getSectorPath} from './chartGeometry';
import {ColorSwatch} from './ChartLegend';
import type {FigureProps} from './figureProps';
import {useSeriesStyles} from './useSeriesStyles';

const PIE_WIDTH_RATIO = 0.42;
const MAX_PIE_SIZE = 180;

/** One pie for each series, beside a list of its sectors in clockwise order. */
export function PieChart({figure, width}: FigureProps): ReactElement {
  return (
    <Column gap="lg" style={{width}}>
      {figure.series.map((series, seriesIndex) => (
        <Row key={seriesIndex} gap="lg">
          <Pie values={series.values} size={Math.min(width * PIE_WIDTH_RATIO, MAX_PIE_SIZE)} />
          <Column flex={1} gap="xs">
            {figure.series.length > 1 && <Text variant="label">{series.name}</Text>}
            {series.values.map((value, index) => (
              <Row key={index} gap="xs">
                <ColorSwatch index={index} />
                <Column flex={1}>
                  <Text variant="caption">{figure.categories[index]}</Text>
                </Column>
                <Text variant="caption" weight="semibold">
                  {formatChartValue(value)}
                </Text>
              </Row>
            ))}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function Pie({values, size}: {values: number[]; size: number}) {
  const {colors} = useTheme();
  const getSeriesStyle = useSeriesStyles();
  const radius = size / 2;
  const total = sumValues(values) || 1;
  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      {values.map((value, index) => {
        const start = sumValues(values.slice(0, index)) / total;
        return (
          <Path
            key={index}
            d={getSectorPath(radius, start, start + value / total)}
            fill={getSeriesStyle(index).color}
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
