import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {formatChartValue} from './chartGeometry';
import type {FigureProps} from './figureProps';

const MIN_COLUMN_WIDTH = 64;
const LABEL_COLUMN_FLEX = 1.3;

/** A row for each category and a column for each series. A wide table scrolls sideways. */
export function DataTable({figure, width}: FigureProps): ReactElement {
  const styles = useStyles();
  const minWidth = (figure.series.length + LABEL_COLUMN_FLEX) * MIN_COLUMN_WIDTH;
  return (
    <ScrollView horizontal nestedScrollEnabled scrollEnabled={minWidth > width}>
      <View style={{width: Math.max(width, minWidth)}}>
        <Row gap="xs" align="flex-end" style={[styles.row, styles.header]}>
          <View style={styles.label} />
          {figure.series.map((series, index) => (
            <Text key={index} variant="badge" align="right" style={styles.value}>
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
            <Text variant="labelSmall" style={styles.label}>
              {category}
            </Text>
            {figure.series.map((series, index) => (
              <Text key={index} align="right" style={styles.value}>
                {formatChartValue(series.values[categoryIndex] ?? 0)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  row: {padding: spacing.sm},
  header: {borderRadius: radii.small, backgroundColor: colors.surfaceMuted},
  divided: {borderTopWidth: sizes.border, borderTopColor: colors.border},
  label: {flex: LABEL_COLUMN_FLEX},
  value: {flex: 1, fontVariant: ['tabular-nums']},
}));
