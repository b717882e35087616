import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEvaluation} from '../../api/evaluations';
import {Button} from '../../components/atoms/Button';
import {EvaluationStatusView} from '../../components/organisms/feedback/EvaluationStatusView';
import {QuestionReviewCard} from '../../components/organisms/feedback/QuestionReviewCard';
import {ScoringMethod} from '../../components/organisms/feedback/ScoringMethod';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {EssayReport} from './components/EssayReport';

export function WritingFeedbackScreen({
  navigation,
  route,
}: RootScreenProps<'WritingFeedback'>): ReactElement {
  const {t} = useTranslation(['feedback', 'common']);
  const state = useEvaluation(route.params);
  const {evaluation} = state;
  if (!evaluation?.writing) {
    return (
      <StackScreen title={t('title.writing')}>
        <EvaluationStatusView {...route.params} state={state} kind="writing" />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title.writing')}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <EssayReport essay={evaluation.writing} />
      <QuestionReviewCard prompt={evaluation.prompt} sampleAnswer={evaluation.sampleAnswer} />
      <ScoringMethod kind="writing" />
    </StackScreen>
  );
}
