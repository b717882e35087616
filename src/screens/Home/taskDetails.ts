import type {Schemas} from '../../api/types';
import {i18n} from '../../i18n';
import {formatDuration} from '../../utils/formatDuration';
import {joinDetails} from '../../utils/joinDetails';

/** "4 min · Needs most work: Speaking" */
export function formatTaskDetails(task: Schemas['PlanTask']): string {
  const {item} = task;
  return joinDetails(
    item !== null && item.kind !== 'deck' && formatDuration(item.durationSeconds),
    task.isDone ? i18n.t('plan.doneToday', {ns: 'progress'}) : formatReason(task),
  );
}

function formatReason({reason, skill, taskType}: Schemas['PlanTask']): string {
  return i18n.t(`plan.reason.${reason}`, {
    ns: 'progress',
    skill: skill ? i18n.t(`skill.${skill}`, {ns: 'progress'}) : '',
    taskType: taskType ? i18n.t(taskType, {ns: 'taskTypes'}) : '',
  });
}
