import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {StatusPill} from '../../molecules/StatusPill';
import {StackScreen, type StackScreenProps} from '../../templates/StackScreen';

type StepScreenProps = StackScreenProps & {stepIndex: number; stepCount: number};

/** One step of a review, an activity or a tutorial, under a counter and a progress bar. */
export function StepScreen({
  stepIndex,
  stepCount,
  actions,
  ...props
}: StepScreenProps): ReactElement {
  const {t} = useTranslation('words');
  const number = stepIndex + 1;
  return (
    <StackScreen
      backIcon="close"
      {...props}
      progress={number / stepCount}
      actions={
        <>
          {actions}
          <StatusPill
            label={`${number} / ${stepCount}`}
            role="status"
            aria-label={t('activity.position', {number, total: stepCount})}
          />
        </>
      }
    />
  );
}
