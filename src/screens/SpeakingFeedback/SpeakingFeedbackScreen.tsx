import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEvaluation} from '../../api/evaluations';
import {PlayButton} from '../../components/molecules/PlayButton';
import {EvaluationStatusView} from '../../components/organisms/feedback/EvaluationStatusView';
import {UnscorableState} from '../../components/organisms/feedback/UnscorableState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useRecordingUri} from '../../hooks/useRecordingUri';
import type {RootParamList, RootScreenProps} from '../../navigation/types';
import {FeedbackActions} from './components/FeedbackActions';
import {SpeakingReport} from './components/SpeakingReport';

export function SpeakingFeedbackScreen({route}: RootScreenProps<'SpeakingFeedback'>): ReactElement {
  // Re-recording returns to this screen with another response, which must start at the top.
  return <ResponseFeedback key={route.params.responseId} {...route.params} />;
}

function ResponseFeedback(response: RootParamList['SpeakingFeedback']) {
  const {t} = useTranslation('feedback');
  const state = useEvaluation(response);
  const {evaluation, phase} = state;
  const recording = useRecordingUri(response, evaluation?.recording);
  const feedback = evaluation?.speaking;
  const hasPlayButton =
    !feedback && recording.uri !== null && state.errorCode !== 'recording_unreadable';

  function renderContent() {
    if (evaluation && feedback) {
      return (
        <SpeakingReport
          evaluation={evaluation}
          feedback={feedback}
          recording={recording}
          onCheckAgain={phase === 'pending' ? state.refetch : undefined}
        />
      );
    }
    if (evaluation?.unscorableReason) {
      return <UnscorableState reason={evaluation.unscorableReason} />;
    }
    return <EvaluationStatusView {...response} state={state} kind="speaking" />;
  }

  return (
    <StackScreen
      title={t('title.speaking')}
      actions={hasPlayButton && <PlayButton {...recording} label={t('transcript.play')} />}
      footer={<FeedbackActions {...response} state={state} />}
    >
      {renderContent()}
    </StackScreen>
  );
}
