import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';

import {Column, Row} from '../atoms/Layout';

/** Lays buttons side by side at equal widths. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <Row gap="sm">
      {buttons.map(button => (
        <Column key={button.key} flex={1}>
          {button}
        </Column>
      ))}
    </Row>
  );
}
