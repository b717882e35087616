import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../atoms/Card';
import {Divider} from '../atoms/Divider';

/** A card of one or more rows, separated by dividers. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  divider: {marginHorizontal: 14},
});
