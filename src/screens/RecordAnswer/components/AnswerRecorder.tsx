import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {RecorderButton} from '../../../components/molecules/RecorderButton';
import {DiscardRecordingDialog} from '../../../components/organisms/DiscardRecordingDialog';
import {RecorderPanel} from '../../../components/organisms/RecorderPanel';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useStoreValue} from '../../../hooks/useStoreValue';
import type {RootParamList} from '../../../navigation/types';
import {radii} from '../../../theme/metrics';
import {useAnswerRecorder} from '../hooks/useAnswerRecorder';
import {TaskCard} from './TaskCard';

export type AnswerRecorderProps = {
  target: RootParamList['RecordAnswer'];
  question: Schemas['QuestionView'];
  media: Schemas['MediaLink'][];
  isMock: boolean;
};

export function AnswerRecorder(props: AnswerRecorderProps): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'record'});
  const {recorder, hasInterruptedRecording, openFeedback} = useAnswerRecorder(
    props.target,
    props.question,
  );
  const isIdle = useStoreValue(recorder, state => state.status === 'idle');
  const footer = (
    <>
      <RecorderButton
        recorder={recorder}
        startLabel={hasInterruptedRecording ? t('again') : undefined}
      />
      {hasInterruptedRecording && isIdle && (
        <Button variant="secondary" label={t('seeFeedback')} onPress={openFeedback} />
      )}
    </>
  );
  return (
    <StackScreen
      surface="hero"
      body="fixed"
      backIcon="close"
      title={t(props.target.referenceText ? 'readAloudTitle' : 'title')}
      footer={footer}
    >
      {/* Only the task scrolls, so the timer and its warnings stay in view beside a long text. */}
      <ScrollView alwaysBounceVertical={false} style={styles.task}>
        <TaskCard {...props} isAudioEnabled={isIdle} />
      </ScrollView>
      <RecorderPanel recorder={recorder} />
      <DiscardRecordingDialog recorder={recorder} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  task: {flexGrow: 0, borderRadius: radii.card},
});
