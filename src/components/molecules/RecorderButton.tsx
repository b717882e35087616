import type {ReactElement} from 'react';

import type {Recorder} from '../../audio/Recorder';
import {useRecorderAction} from '../../hooks/useRecorderAction';
import {Button, type ButtonProps} from '../atoms/Button';

type RecorderButtonProps = Pick<ButtonProps, 'variant' | 'style' | 'isDisabled'> & {
  recorder: Recorder;
  /** Replaces the label of the idle state, for example "Record again". */
  startLabel?: string;
};

export function RecorderButton({
  recorder,
  startLabel,
  isDisabled,
  ...props
}: RecorderButtonProps): ReactElement {
  const action = useRecorderAction(recorder, startLabel);
  return <Button {...props} {...action} isDisabled={isDisabled || action.isDisabled} />;
}
