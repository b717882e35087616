import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {MeasureBar} from '../../../components/organisms/feedback/MeasureBar';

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
              <MeasureBar
                key={taskType}
                label={t(`taskTypes:${taskType}`)}
                valueText={t('results.rawScore', {correctCount, markCount})}
                fraction={correctCount / markCount}
                tone={section}
              />
            ))}
        </Card>
      ))}
    </>
  );
}
