import {Fragment, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../../theme/useTheme';
import {sumValues} from '../../../utils/sumValues';
import {formatChartValue, getCirclePoint, getSectorPath} from './chartGeometry';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import type {FigureProps} from './figureProps';
import {FigureText} from './FigureText';
import {useSeriesStyles} from './useSeriesStyles';

const MAX_SIZE = 220;
const MAX_PIES_PER_ROW = 2;
const LABEL_MARGIN = 26;

/** One pie for each series, with a sector for each category. */
export function PieChart({figure, width}: FigureProps): ReactElement {
  const size = Math.min(
    Math.floor(width / Math.min(figure.series.length, MAX_PIES_PER_ROW)),
    MAX_SIZE,
  );
  return (
    <Row wrap justify="center" align="flex-start">
      {figure.series.map((series, index) => (
        <Column key={index} style={{width: size}}>
          <Pie values={series.values} size={size} />
          {figure.series.length > 1 && (
            <Text variant="labelSmall" align="center">
              {series.name}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

function Pie({values, size}: {values: number[]; size: number}) {
  const {colors} = useTheme();
  const getSeriesStyle = useSeriesStyles();
  const radius = size / 2 - LABEL_MARGIN;
  const total = sumValues(values) || 1;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {values.map((value, index) => {
        const start = sumValues(values.slice(0, index)) / total;
        const end = start + value / total;
        return (
          <Fragment key={index}>
            <Path
              d={getSectorPath(radius, start, end)}
              fill={getSeriesStyle(index).color}
              stroke={colors.surface}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <FigureText {...getCirclePoint(radius + LABEL_MARGIN / 2, (start + end) / 2)}>
              {formatChartValue(value)}
            </FigureText>
          </Fragment>
        );
      })}
    </Svg>
  );
}
