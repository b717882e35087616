import type {ReactElement} from 'react';

import type {Tone} from '../../../theme/colors';
import {Column, Row} from '../../atoms/Layout';
import {ProgressBar} from '../../atoms/ProgressBar';
import {Text} from '../../atoms/Text';

type MeasureBarProps = {
  label: string;
  valueText: string;
  fraction: number;
  tone: Tone;
  comment?: string;
};

export function MeasureBar({
  label,
  valueText,
  fraction,
  tone,
  comment,
}: MeasureBarProps): ReactElement {
  return (
    <Column accessible gap="xs">
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="labelSmall">{label}</Text>
        </Column>
        <Text variant="label" weight="bold">
          {valueText}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} tone={tone} />
      {Boolean(comment) && (
        <Text variant="caption" color="textSecondary">
          {comment}
        </Text>
      )}
    </Column>
  );
}
