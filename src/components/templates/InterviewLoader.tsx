import type {ComponentType, ReactElement} from 'react';

import type {InterviewAttempt} from '../../hooks/useInterviewExchanges';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import {SkeletonCard} from '../molecules/SkeletonCard';
import {QueryFallback} from '../organisms/QueryView';
import {StackScreen} from './StackScreen';

type InterviewLoaderProps = {attemptId: string; Content: ComponentType<InterviewAttempt>};

/** Renders `Content` once the phone has the attempt, and its loading or error state until then. */
export function InterviewLoader({attemptId, Content}: InterviewLoaderProps): ReactElement {
  const {attempt, item, error, refetch} = useLocalAttempt(attemptId);
  if (attempt && item) {
    return <Content attempt={attempt} item={item} />;
  }
  return (
    <StackScreen>
      <QueryFallback query={{error, refetch}} skeleton={<SkeletonCard />} />
    </StackScreen>
  );
}
