import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {spacing} from '../../../theme/metrics';
import {sumValues} from '../../../utils/sumValues';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {formatChartValue} from './chartGeometry';
import type {FigureProps} from './figureProps';

/** The estimated advance of a character in each kind of cell. */
const CHARACTER_WIDTHS = {category: 8.5, seriesName: 6.8, value: 9.5};

/** A row for each category and a column for each series. A wide table scrolls sideways. */
export function DataTable({figure, width}: FigureProps): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const labelWidth = getLongestWordLength(figure.categories) * CHARACTER_WIDTHS.category;
  const seriesWidths = figure.series.map(({name, values}) =>
    Math.max(
      getLongestWordLength([name]) * CHARACTER_WIDTHS.seriesName,
      getLongestWordLength(values.map(formatChartValue)) * CHARACTER_WIDTHS.value,
    ),
  );
  const spacingWidth = (seriesWidths.length + 2) * spacing.xs;
  const minWidth = (labelWidth + sumValues(seriesWidths)) * fontScale + spacingWidth;
  return (
    <ScrollView horizontal nestedScrollEnabled scrollEnabled={minWidth > width}>
      <View style={{width: Math.max(width, minWidth)}}>
        <Row gap="xs" align="flex-end" style={[styles.row, styles.header]}>
          <View style={{flex: labelWidth}} />
          {figure.series.map((series, index) => (
            <Text
              key={index}
              variant="badge"
              align="right"
              style={[styles.value, {flex: seriesWidths[index]}]}
            >
              {series.name}
            </Text>
          ))}
        </Row>
        {figure.categories.map((category, categoryIndex) => (
          <Row
            key={categoryIndex}
            accessible
            gap="xs"
            style={[styles.row, categoryIndex > 0 && styles.divided]}
          >
            <Text variant="labelSmall" style={{flex: labelWidth}}>
              {category}
            </Text>
            {figure.series.map((series, index) => (
              <Text key={index} align="right" style={[styles.value, {flex: seriesWidths[index]}]}>
                {formatChartValue(series.values[categoryIndex] ?? 0)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

function getLongestWordLength(texts: string[]): number {
  return Math.max(1, ...texts.flatMap(text => text.split(' ')).map(word => word.length));
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  row: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  header: {borderRadius: radii.small, backgroundColor: colors.surfaceMuted},
  divided: {borderTopWidth: sizes.border, borderTopColor: colors.border},
  value: {fontVariant: ['tabular-nums']},
}));
