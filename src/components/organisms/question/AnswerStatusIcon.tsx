import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../atoms/Icon';
import type {AnswerStatus} from './answerStatus';

/** The tick or cross of a reviewed answer. */
export function AnswerStatusIcon({
  status,
  size,
}: {
  status: AnswerStatus;
  size?: number;
}): ReactElement | null {
  const {t} = useTranslation('tests');
  if (status === 'empty' || status === 'selected') {
    return null;
  }
  const isWrong = status === 'wrong';
  return (
    <Icon
      icon={isWrong ? CircleX : CircleCheck}
      tone={isWrong ? 'error' : 'success'}
      size={size}
      label={t(`status.${status}`)}
    />
  );
}
