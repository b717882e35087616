import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../api/content';
import {useOpenItem} from '../../hooks/useOpenItem';
import {useOpenPractice} from '../../hooks/useOpenPractice';
import {getGoalKind, type Goal} from '../../utils/profileOptions';
import {Card} from '../atoms/Card';
import {EmptyState} from '../molecules/EmptyState';

/** The empty state of a goal without results. Its button opens the goal's free level check. */
export function LevelCheckPrompt({goal, title}: {goal: Goal; title: string}): ReactElement {
  const {t} = useTranslation('progress');
  const catalogue = useCatalogue();
  const openItem = useOpenItem();
  const openPractice = useOpenPractice(goal);
  const levelCheck = catalogue.data?.find(
    item => item.goal === goal && item.format === 'level_check',
  );
  const goalKind = getGoalKind(goal);
  return (
    <Card>
      <EmptyState
        illustration={goalKind === 'exam' ? 'test' : 'conversation'}
        title={title}
        message={t(`levelCheck.${goalKind}.message`)}
        action={{
          label: t(`levelCheck.${goalKind}.start`),
          isLoading: catalogue.isLoading,
          onPress: () => (levelCheck ? openItem(levelCheck) : openPractice()),
        }}
      />
    </Card>
  );
}
