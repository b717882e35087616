import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Dialog, type DialogProps} from './Dialog';

type LeaveConfirmationProps = Omit<DialogProps, 'isVisible' | 'onConfirm' | 'onCancel'> & {
  /** Called on confirmation, before the screen is removed. */
  onLeave?: () => void;
};

/** While mounted, asks before a button, a swipe or Android's back button removes the screen. */
export function LeaveConfirmation({onLeave, ...dialogProps}: LeaveConfirmationProps): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    onLeave?.();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      {...dialogProps}
      isVisible={blockedAction !== null}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
