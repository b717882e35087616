import {Children, type ReactElement, type ReactNode} from 'react';

import {Column, Row} from '../../../components/atoms/Layout';

/** Lays inputs side by side at equal widths. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, child => child && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}
