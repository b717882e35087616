import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Card} from '../atoms/Card';
import {Column, Row} from '../atoms/Layout';
import {SectionTile} from '../atoms/SectionTile';
import {Text} from '../atoms/Text';
import {formatDuration} from '../../utils/formatDuration';
import {formatSectionSize, formatSectionTitle} from '../../utils/formatSection';

export function SectionOutline({sections}: {sections: Schemas['SectionView'][]}): ReactElement {
  const {t} = useTranslation('tests');
  return (
    <Card gap="md">
      {sections.map((section, index) => (
        <Row key={index} accessible gap="md">
          <SectionTile section={section.section} />
          <Column flex={1} gap="xxs">
            <Text variant="label">{formatSectionTitle(section)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatSectionSize(section)}
            </Text>
          </Column>
          <Text variant="labelSmall">
            {section.durationSeconds === null
              ? t('intro.untimed')
              : formatDuration(section.durationSeconds)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
