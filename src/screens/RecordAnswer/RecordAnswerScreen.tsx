import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import type {RootScreenProps} from '../../navigation/types';
import {listQuestions} from '../../utils/interviews';
import {AnswerRecorder} from './components/AnswerRecorder';

export function RecordAnswerScreen({
  route: {params},
}: RootScreenProps<'RecordAnswer'>): ReactElement {
  const {t} = useTranslation('feedback');
  const {attempt, item, error, refetch} = useLocalAttempt(params.attemptId);
  const question = item && listQuestions(item).find(({id}) => id === params.questionId);
  if (attempt === undefined || item === undefined || question === undefined) {
    return (
      <StackScreen surface="hero" backIcon="close" title={t('record.title')}>
        <QueryFallback query={{error, refetch}} skeleton={<SkeletonCard />} />
      </StackScreen>
    );
  }
  return (
    <AnswerRecorder
      target={params}
      question={question}
      media={item.media}
      isMock={attempt.mode === 'mock'}
    />
  );
}
