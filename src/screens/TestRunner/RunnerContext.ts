import {createContext, useContext} from 'react';

import type {Schemas} from '../../api/types';
import type {RunnerSession} from '../../store/runnerSession';

export interface Runner {
  attemptId: string;
  item: Schemas['ItemDetail'];
  session: RunnerSession;
  /** The section at `session.sectionIndex`. */
  section: Schemas['SectionView'];
  /** Only a practice timer can be paused. */
  isPaused: boolean;
  setIsPaused: (isPaused: boolean) => void;
}

/** Its value changes whenever the timer is saved, so a question page must not read it. */
export const RunnerContext = createContext<Runner | null>(null);

export function useRunner(): Runner {
  const runner = useContext(RunnerContext);
  if (runner === null) {
    throw new Error('useRunner was called outside RunnerContext');
  }
  return runner;
}
