import {useLayoutEffect, useState} from 'react';
import {Platform} from 'react-native';

export const DISMISSAL_DURATION_MS = 100;

const currentCommit = {hasClosedModal: false};

/**
 * Returns whether to mount a `Modal`. iOS ignores one that is presented while another is being
 * dismissed, so a modal that replaces another in the same commit waits.
 */
export function useModalVisibility(isRequested: boolean): boolean {
  const [canPresent, setCanPresent] = useState(false);

  useLayoutEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    const timeout = currentCommit.hasClosedModal
      ? setTimeout(() => setCanPresent(true), DISMISSAL_DURATION_MS)
      : undefined;
    setCanPresent(timeout === undefined);
    return () => {
      clearTimeout(timeout);
      setCanPresent(false);
      currentCommit.hasClosedModal = true;
      void Promise.resolve().then(() => (currentCommit.hasClosedModal = false));
    };
  }, [isRequested]);

  return isRequested && (canPresent || Platform.OS !== 'ios');
}
