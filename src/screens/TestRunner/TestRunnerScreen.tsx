import LogOut from 'lucide-react-native/icons/log-out';
import {memo, type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {LeaveConfirmation} from '../../components/organisms/LeaveConfirmation';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import type {RootScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {resolveSession} from '../../store/runnerSession';
import {addRunnerSession, selectRunnerSession} from '../../store/runnerSlice';
import {SectionInstructions} from './components/SectionInstructions';
import {SectionQuestions} from './components/SectionQuestions';
import {Submission} from './components/Submission';
import {useSectionTimer} from './hooks/useSectionTimer';
import {type Runner, RunnerContext} from './RunnerContext';

export function TestRunnerScreen({route}: RootScreenProps<'TestRunner'>): ReactElement {
  const {attemptId} = route.params;
  const dispatch = useAppDispatch();
  const {attempt, item, error, refetch} = useLocalAttempt(attemptId);
  const storedSession = useAppSelector(state => selectRunnerSession(state, attemptId));
  const session = attempt && item && resolveSession(storedSession, attempt, item.sections);
  const section = session && item?.sections[session.sectionIndex];

  useEffect(() => {
    if (session && session !== storedSession) {
      dispatch(addRunnerSession({attemptId, session}));
    }
  }, [attemptId, dispatch, session, storedSession]);

  if (!attempt || !item || !session || !section || session !== storedSession) {
    const skeleton = (
      <>
        <SkeletonCard lineCount={2} />
        <SkeletonList rowCount={4} />
      </>
    );
    return (
      <StackScreen backIcon="close">
        <QueryFallback query={{error, refetch}} skeleton={skeleton} />
      </StackScreen>
    );
  }
  if (session.phase === 'finished' || attempt.submittedAt !== null) {
    return <Submission attemptId={attemptId} hasTimedOut={session.hasTimedOut} />;
  }
  // The key gives each section a running timer, even if the previous one ended while paused.
  return (
    <RunningTest
      key={session.sectionIndex}
      attemptId={attemptId}
      item={item}
      session={session}
      section={section}
    />
  );
}

// Memoised because the screen renders again on every keystroke of an answer.
const RunningTest = memo(function RunningTest(props: Omit<Runner, 'isPaused' | 'setIsPaused'>) {
  const {attemptId, session} = props;
  const {t} = useTranslation('tests', {keyPrefix: 'runner.exit'});
  const {screenWakeLock} = useServices();
  const [isPaused, setIsPaused] = useState(false);
  useSectionTimer(attemptId, session, isPaused);
  useEffect(() => screenWakeLock.acquireLock(), [screenWakeLock]);

  const Phase = session.phase === 'instructions' ? SectionInstructions : SectionQuestions;
  return (
    <RunnerContext value={{...props, isPaused, setIsPaused}}>
      <Phase />
      <LeaveConfirmation
        icon={LogOut}
        title={t('title')}
        message={t(session.mode)}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
      />
    </RunnerContext>
  );
});
