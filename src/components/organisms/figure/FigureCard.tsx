import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import type {Schemas} from '../../../api/types';
import {sizes, spacing} from '../../../theme/metrics';
import {Card} from '../../atoms/Card';
import {IconButton} from '../../atoms/IconButton';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {BarChart} from './BarChart';
import {ChartLegend} from './ChartLegend';
import {DataTable} from './DataTable';
import {Drawing} from './Drawing';
import {LineChart} from './LineChart';
import {PieChart} from './PieChart';

const PICTURES_BY_TYPE = {bar: BarChart, line: LineChart, pie: PieChart, drawing: Drawing};
const HORIZONTAL_INSET = 2 * (spacing.gutter + sizes.border + spacing.md);

interface FigureCardProps {
  figure: Schemas['Figure'];
  /** The question number of a drawing's first numbered marker. */
  firstNumber?: number;
}

/** A chart, table or drawing. A chart can also show its exact values as a table. */
export const FigureCard = memo(function FigureCard({
  figure,
  firstNumber = 1,
}: FigureCardProps): ReactElement {
  const {t} = useTranslation('tests');
  const windowWidth = useWindowDimensions().width;
  // The estimate avoids a jump in the layout before the first measurement.
  const [width, setWidth] = useState(
    Math.min(windowWidth, sizes.maxContentWidth) - HORIZONTAL_INSET,
  );
  const [isTableSelected, setIsTableSelected] = useState(false);
  const isChart = figure.type !== 'table' && figure.type !== 'drawing';
  const Picture = figure.type === 'table' || isTableSelected ? null : PICTURES_BY_TYPE[figure.type];
  return (
    <Card padding="md" gap="sm">
      {(figure.title !== '' || isChart) && (
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="labelSmall">
              {figure.title}
              {figure.unit !== '' && (
                <Text weight="regular" color="textSecondary">{` (${figure.unit})`}</Text>
              )}
            </Text>
          </Column>
          {isChart && (
            <IconButton
              icon={isTableSelected ? ChartColumn : Table}
              label={t(isTableSelected ? 'figure.showChart' : 'figure.showTable')}
              onPress={() => setIsTableSelected(!isTableSelected)}
            />
          )}
        </Row>
      )}
      <Column onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
        {Picture ? (
          <Column
            accessible
            role="img"
            aria-label={figure.description || figure.title || t('figure.label')}
            align="center"
            gap="md"
          >
            <Picture figure={figure} width={width} firstNumber={firstNumber} />
            <ChartLegend figure={figure} />
          </Column>
        ) : (
          <DataTable figure={figure} width={width} />
        )}
      </Column>
    </Card>
  );
});
