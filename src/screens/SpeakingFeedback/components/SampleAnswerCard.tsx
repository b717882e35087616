import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {ListenButton} from '../../../components/organisms/feedback/ListenButton';
import {QuestionReviewCard} from '../../../components/organisms/feedback/QuestionReviewCard';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function SampleAnswerCard({
  evaluation,
}: {
  evaluation: Schemas['EvaluationView'];
}): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'question'});
  const navigation = useAppNavigation();
  const {attemptId, questionId, responseId, prompt, sampleAnswer, sampleAudioLink} = evaluation;
  if (sampleAnswer === null) {
    return <QuestionReviewCard prompt={prompt} sampleAnswer={null} />;
  }
  const listenButton = (
    <ListenButton
      text={sampleAnswer}
      link={sampleAudioLink ?? undefined}
      source={{responseId}}
      label={t('playSample')}
      caption={t('listen')}
    />
  );
  return (
    <QuestionReviewCard prompt={prompt} sampleAnswer={sampleAnswer} actions={listenButton}>
      <Button
        variant="secondary"
        size="medium"
        icon={Mic}
        label={t('practise')}
        onPress={() =>
          navigation.navigate('RecordAnswer', {attemptId, questionId, referenceText: sampleAnswer})
        }
      />
    </QuestionReviewCard>
  );
}
