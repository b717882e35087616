import {useRecentAttempts} from '../../api/attemptHistory';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {isMockInterview, type InterviewType} from '../../utils/interviews';

export interface ReportReference extends Pick<
  Schemas['AttemptSummary'],
  'id' | 'itemId' | 'title'
> {
  submittedAt: string;
}

/** Lists the finished mock interviews of a type, newest first, including those not yet sent. */
export function useInterviewReports(type: InterviewType): ReportReference[] {
  const {data: serverAttempts = []} = useRecentAttempts();
  const localAttempts = useAppSelector(state => state.attempts);
  const localItems = useAppSelector(state => state.attemptItems);
  const attempts = [
    ...Object.values(localAttempts).flatMap(attempt => {
      const item = localItems[attempt.id];
      return item ? {...item, ...attempt} : [];
    }),
    ...serverAttempts.filter(({id}) => !(id in localAttempts)),
  ];
  return attempts
    .filter(attempt => attempt.goal === type && isMockInterview(attempt))
    .flatMap(({id, itemId, title, submittedAt}) =>
      submittedAt ? {id, itemId, title, submittedAt} : [],
    )
    .sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt));
}
