import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Chip} from '../../../components/atoms/Chip';
import {Row} from '../../../components/atoms/Layout';

interface TaskTypeFilterProps {
  taskType: Schemas['QuestionView']['taskType'] | undefined;
  onRemove: () => void;
}

export function TaskTypeFilter({taskType, onRemove}: TaskTypeFilterProps): ReactElement | null {
  const {t} = useTranslation(['tests', 'taskTypes']);
  if (taskType === undefined) {
    return null;
  }
  const label = t(`taskTypes:${taskType}`);
  return (
    <Row>
      <Chip
        isSelected
        label={label}
        aria-label={t('practice.removeTaskType', {taskType: label})}
        trailingIcon={X}
        onPress={onRemove}
      />
    </Row>
  );
}
