import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {CheckCircle} from '../../../components/atoms/CheckCircle';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {MistakeReviewRow} from '../../../components/organisms/MistakeReviewRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useOpenItem} from '../../../hooks/useOpenItem';
import {formatTaskDetails} from '../taskDetails';
import {DueCardsRow} from './DueCardsRow';

type PlanContext = {dashboard: Schemas['Dashboard']; dueCardCount: number};
type DailyPlanProps = PlanContext & {
  plan: Schemas['StudyPlan'];
  /** False when the phone has been offline since an earlier date. */
  isCurrent: boolean;
};

export function DailyPlan({plan, isCurrent, ...context}: DailyPlanProps): ReactElement | null {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  const taskCount = plan.tasks.length;
  const doneCount = plan.tasks.filter(task => task.isDone).length;
  if (taskCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t(isCurrent ? 'plan.title' : 'plan.outdatedTitle')}
        trailing={
          doneCount === taskCount ? (
            <Badge label={t('plan.allDone')} />
          ) : (
            <Badge tone="neutral" label={t('plan.doneCount', {doneCount, taskCount})} />
          )
        }
      />
      <ListGroup>
        {plan.tasks.map(task => (
          <TaskRow key={task.item?.id ?? task.kind} task={task} {...context} />
        ))}
      </ListGroup>
      {plan.hasUsedFreeSamples && (
        <Card variant="accent" padding="none" onPress={() => navigation.navigate('Plans', {})}>
          <ListRow
            icon={Sparkles}
            tone="accent"
            title={t('plan.samplesUsed.title')}
            subtitle={t('plan.samplesUsed.message')}
          />
        </Card>
      )}
    </>
  );
}

function TaskRow({task, dashboard, dueCardCount}: PlanContext & {task: Schemas['PlanTask']}) {
  const {t} = useTranslation('progress');
  const openItem = useOpenItem();
  const {item, isDone} = task;
  const {goal, mistakeCount} = dashboard;
  const status = <CheckCircle isChecked={isDone} label={t(isDone ? 'plan.done' : 'plan.toDo')} />;
  if (task.kind === 'mistake_review') {
    return <MistakeReviewRow goal={goal} mistakeCount={mistakeCount} trailing={status} />;
  }
  if (item === null) {
    return <DueCardsRow dueCardCount={dueCardCount} trailing={status} />;
  }
  return (
    <ListRow
      leading={<ItemTile item={item} />}
      title={item.title}
      subtitle={formatTaskDetails(task)}
      trailing={status}
      onPress={() => openItem({...item, isLocked: false})}
    />
  );
}
