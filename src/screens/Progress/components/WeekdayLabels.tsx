import {format} from 'date-fns/format';
import type {ReactElement} from 'react';

import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';

export function WeekdayLabels({days}: {days: Date[]}): ReactElement {
  return (
    <Row aria-hidden>
      {days.map(day => (
        <Column key={day.getTime()} flex={1}>
          <Text variant="caption" color="textSecondary" align="center">
            {format(day, 'EEEEE')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
