import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';

import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {Divider} from '../../atoms/Divider';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import type {BodyProps} from './questionProps';
import {type BlankRenderer, RichText} from './RichText';

/** A third column on a phone would be narrower than a typed answer. */
const MAX_GRID_COLUMN_COUNT = 2;

export function FormBody({body, renderBlank}: BodyProps): ReactElement[] {
  return body.rows.map(([label = '', value = ''], index) => (
    <Fragment key={index}>
      {(index > 0 || body.title !== '') && <Divider />}
      <Field label={label} value={value} renderBlank={renderBlank} />
    </Fragment>
  ));
}

export function TableBody(props: BodyProps): ReactElement {
  const columnCount = props.body.rows[0]?.length ?? 0;
  return columnCount > MAX_GRID_COLUMN_COUNT ? <StackedTable {...props} /> : <Grid {...props} />;
}

function Grid({body, renderBlank}: BodyProps) {
  const styles = useStyles();
  const hasBlankInFirstColumn = body.rows.some(([cell]) => cell?.includes('{{'));
  return (
    <View style={styles.table}>
      {body.rows.map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          gap="sm"
          style={[styles.row, rowIndex === 0 && styles.header, rowIndex > 1 && styles.divided]}
        >
          {cells.map((cell, columnIndex) => (
            <Column key={columnIndex} flex={columnIndex === 0 && !hasBlankInFirstColumn ? 3 : 5}>
              <RichText
                text={cell}
                variant={rowIndex === 0 || columnIndex === 0 ? 'labelSmall' : 'body'}
                renderBlank={renderBlank}
              />
            </Column>
          ))}
        </Row>
      ))}
    </View>
  );
}

/** Shows each row under its first cell, with the column headings as field labels. */
function StackedTable({body, renderBlank}: BodyProps) {
  const styles = useStyles();
  const [[firstHeading, ...labels] = [], ...rows] = body.rows;
  return (
    <View style={styles.table}>
      {rows.map(([firstCell = '', ...values], rowIndex) => (
        <Fragment key={rowIndex}>
          <Column style={[styles.row, styles.header]}>
            <Text variant="badge" color="textSecondary">
              {firstHeading}
            </Text>
            <RichText text={firstCell} variant="label" renderBlank={renderBlank} />
          </Column>
          {values.map((value, index) => (
            <View key={index} style={[styles.row, index > 0 && styles.divided]}>
              <Field label={labels[index] ?? ''} value={value} renderBlank={renderBlank} />
            </View>
          ))}
        </Fragment>
      ))}
    </View>
  );
}

type FieldProps = {label: string; value: string; renderBlank?: BlankRenderer};

function Field({label, value, renderBlank}: FieldProps) {
  const {isNarrow} = useWindowClass();
  const labelText = (
    <RichText text={label} variant="labelSmall" color="textSecondary" renderBlank={renderBlank} />
  );
  const valueText = <RichText text={value} renderBlank={renderBlank} />;
  return isNarrow ? (
    <Column gap="xxs">
      {labelText}
      {valueText}
    </Column>
  ) : (
    <Row gap="sm">
      <Column flex={2}>{labelText}</Column>
      <Column flex={5}>{valueText}</Column>
    </Row>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  // Aligns the text of the cells with the title above them.
  table: {marginHorizontal: -spacing.sm, marginBottom: -spacing.sm},
  row: {padding: spacing.sm},
  header: {borderRadius: radii.card - spacing.sm, backgroundColor: colors.surfaceMuted},
  divided: {borderTopWidth: sizes.border, borderTopColor: colors.border},
}));
