import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useAppDispatch, useAppStore} from '../../../store/hooks';
import {finishSection, openPage, startQuestionTimer} from '../../../store/runnerSlice';
import type {TestPage} from '../../../utils/testPages';
import {selectCompletion} from '../completion';
import {canNavigateFreely, getQuestionTimerSeconds} from '../navigationRules';
import {useRunner} from '../RunnerContext';

export type Overlay = 'grid' | 'notes' | 'skipWarning' | 'finishWarning';

export interface PageNavigation {
  overlay: Overlay | null;
  /** Has a stable identity. */
  setOverlay: (overlay: Overlay | null) => void;
  isLastSection: boolean;
  nextLabel: string;
  showPage: (pageIndex: number) => void;
  /** Moves on, or first asks for confirmation if the learner cannot come back. */
  requestNextPage: () => void;
  /** Moves on without confirmation, ending the section after its last page. */
  leavePage: () => void;
  endSection: () => void;
}

export function usePageNavigation(page: TestPage, pageCount: number): PageNavigation {
  const {t} = useTranslation(['tests', 'common']);
  const runner = useRunner();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const {attemptId, item} = runner;
  const isLastPage = page.pageIndex === pageCount - 1;
  const isLastSection = page.sectionIndex === item.sections.length - 1;

  function showPage(pageIndex: number) {
    Keyboard.dismiss();
    setOverlay(null);
    dispatch(openPage({attemptId, pageIndex}));
  }

  function endSection() {
    dispatch(finishSection({attemptId, now: Date.now()}));
  }

  function leavePage() {
    return isLastPage ? endSection() : showPage(page.pageIndex + 1);
  }

  function requestNextPage() {
    const isAnswered = selectCompletion(store.getState(), attemptId, page.question) === 'answered';
    if (isLastPage) {
      setOverlay('finishWarning');
    } else if (isAnswered || canNavigateFreely(runner)) {
      leavePage();
    } else {
      setOverlay('skipWarning');
    }
  }

  useQuestionTimer(page, leavePage);

  const lastPageLabel = t(isLastSection ? 'runner.submit' : 'runner.finish');
  const nextLabel = isLastPage ? lastPageLabel : t('common:actions.next');
  return {
    overlay,
    setOverlay,
    isLastSection,
    nextLabel,
    showPage,
    requestNextPage,
    leavePage,
    endSection,
  };
}

function useQuestionTimer(page: TestPage, onExpire: () => void): void {
  const runner = useRunner();
  const dispatch = useAppDispatch();
  const handleExpire = useLatestCallback(onExpire);
  const {attemptId, session} = runner;
  const {questionDeadline} = session;
  const durationSeconds = getQuestionTimerSeconds(runner, page);

  useEffect(() => {
    if (durationSeconds !== null && questionDeadline === null) {
      dispatch(startQuestionTimer({attemptId, deadline: Date.now() + durationSeconds * 1000}));
    }
  }, [attemptId, dispatch, durationSeconds, questionDeadline]);

  useEffect(() => {
    if (questionDeadline === null) {
      return undefined;
    }
    const timeout = setTimeout(handleExpire, questionDeadline - Date.now());
    return () => clearTimeout(timeout);
  }, [handleExpire, questionDeadline]);
}
