import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {EmptyState} from '../../molecules/EmptyState';

type UnscorableStateProps = {reason: NonNullable<Schemas['EvaluationView']['unscorableReason']>};

/** Explains why a recording has no score. */
export function UnscorableState({reason}: UnscorableStateProps): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'unscorable'});
  // In a mock, Results shows a score of zero for different text.
  const title = t(reason === 'different_text' ? 'differentTextTitle' : 'title');
  return <EmptyState illustration="microphone" title={title} message={t(reason)} />;
}
