import type {ReactElement} from 'react';
import Svg, {Line, Rect} from 'react-native-svg';

import type {Schemas} from '../../../api/types';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {useSeriesStyles} from './useSeriesStyles';

export function ChartLegend({figure}: {figure: Schemas['Figure']}): ReactElement | null {
  const getSeriesStyle = useSeriesStyles();
  const labels = figure.series.map(({name}) => name);
  // A pie lists its own sectors.
  if (labels.length < 2 || figure.type === 'pie' || figure.type === 'drawing') {
    return null;
  }
  return (
    <Row wrap gap="md" justify="center">
      {labels.map((label, index) => {
        const {color, dashPattern} = getSeriesStyle(index);
        return (
          <Row key={index} gap="xs">
            {figure.type === 'line' ? (
              <Svg width={24} height={12}>
                <Line
                  x1={2}
                  x2={22}
                  y1={6}
                  y2={6}
                  stroke={color}
                  strokeWidth={2.5}
                  strokeDasharray={dashPattern}
                  strokeLinecap="round"
                />
              </Svg>
            ) : (
              <ColorSwatch index={index} />
            )}
            <Text variant="caption">{label}</Text>
          </Row>
        );
      })}
    </Row>
  );
}

export function ColorSwatch({index}: {index: number}): ReactElement {
  const getSeriesStyle = useSeriesStyles();
  return (
    <Svg width={12} height={12}>
      <Rect width={12} height={12} rx={3} fill={getSeriesStyle(index).color} />
    </Svg>
  );
}
