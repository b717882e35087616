import type {ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {Card} from '../atoms/Card';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';

export function LessonBlocks({blocks}: {blocks: Schemas['LessonBlock'][]}): ReactElement[] {
  return blocks.map(({heading, text, points}, blockIndex) => (
    <Card key={blockIndex} gap="sm">
      <Text role="heading" variant="label" weight="bold">
        {heading}
      </Text>
      {text !== '' && <Text>{text}</Text>}
      {points.map((point, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text aria-hidden weight="bold" color="accentText">
            •
          </Text>
          <Column flex={1}>
            <Text>{point}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  ));
}
