import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {SpeakButton} from '../../../components/molecules/SpeakButton';
import {QuestionReviewCard} from '../../../components/organisms/feedback/QuestionReviewCard';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMediaUri} from '../../../hooks/useMediaUri';

export function SampleAnswerCard({
  evaluation,
}: {
  evaluation: Schemas['EvaluationView'];
}): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'question'});
  const navigation = useAppNavigation();
  const {attemptId, questionId, responseId, prompt, sampleAnswer, sampleAudioLink} = evaluation;
  const sampleAudio = useMediaUri(sampleAudioLink ?? undefined, {responseId});
  if (sampleAnswer === null) {
    return <QuestionReviewCard prompt={prompt} sampleAnswer={null} />;
  }
  const listenButton = sampleAudioLink ? (
    <PlayButton {...sampleAudio} text={t('listen')} label={t('playSample')} />
  ) : (
    <SpeakButton text={sampleAnswer} caption={t('listen')} label={t('playSample')} />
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
