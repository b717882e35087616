import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Badge} from '../../../components/atoms/Badge';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';

export function TaskTypeAccuracy({
  taskTypes,
}: {
  taskTypes: Schemas['TaskTypeAccuracy'][];
}): ReactElement | null {
  const {t} = useTranslation(['tests', 'common', 'taskTypes']);
  const sections = [...new Set(taskTypes.map(({section}) => section))];
  if (sections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('results.byTaskType')} />
      {sections.map(section => (
        <Card key={section} gap="md">
          <Badge tone={section} label={t(`common:section.${section}`)} />
          {taskTypes
            .filter(accuracy => accuracy.section === section)
            .map(({taskType, correctCount, markCount}) => (
              <Column key={taskType} accessible gap="xs">
                <Row gap="sm">
                  <Column flex={1}>
                    <Text variant="labelSmall">{t(`taskTypes:${taskType}`)}</Text>
                  </Column>
                  <Text variant="caption" color="textSecondary">
                    {t('results.rawScore', {correctCount, markCount})}
                  </Text>
                </Row>
                <ProgressBar tone={section} fraction={correctCount / markCount} />
              </Column>
            ))}
        </Card>
      ))}
    </>
  );
}
